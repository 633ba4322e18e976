import path from 'node:path';
import sharp from 'sharp';
import { logoSvg } from '../../app/src/constants/logo';
import { PALETTES } from '../../app/src/constants/theme';

const { brand, onBrand } = PALETTES.light;

const PICTURES = [
  ['assets/icon.png', 1024, { ground: brand, corner: 0 }],
  // Android crops an adaptive icon to its middle two thirds.
  ['assets/adaptive-icon.png', 1024, { scale: 0.62 }],
  ['assets/splash.png', 512, { ground: brand }],
  ['assets/favicon.png', 64, { ground: brand }],
  ['plugins/android-res/drawable-xxxhdpi/notification_icon.png', 96, { scale: 1.4 }],
];

/** Draws the icon, splash and favicon from the logo. */
export async function main() {
  for (const [file, size, look] of PICTURES) {
    const svg = Buffer.from(logoSvg({ bars: onBrand, ...look }));
    await sharp(svg, { density: size })
      .resize(size)
      .png()
      .toFile(path.join(__dirname, '../../app', file));
  }
}

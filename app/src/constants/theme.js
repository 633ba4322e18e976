// The one source of color, type and shape. NativeWind, Paper, navigation, the charts and the note all read it.
// CommonJS, because the Tailwind and Expo configs load it too.

const light = {
  brand: '#A3166B',
  onBrand: '#FFFFFF',
  brandTint: '#FBEAF4',
  hero: '#A3166B',
  onHero: '#FFFFFF',
  page: '#F7F7F8',
  card: '#FFFFFF',
  rule: '#E5E7EB',
  outline: '#8B93A1',
  ink: '#111827',
  muted: '#565E6C',
  mutedTint: '#EEF0F3',
  gain: '#047857',
  gainTint: '#DFF7EC',
  warn: '#92400E',
  warnTint: '#FEF3C7',
  loss: '#B91C1C',
  lossTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#E3EDFE',
  scrim: '#000000',
  lens: '#25282F',
  marker: '#F58BC6',
};

const dark = {
  ...light,
  brand: '#F58BC6',
  onBrand: '#2A0619',
  brandTint: '#3A1830',
  hero: '#7D1253',
  page: '#0F1115',
  card: '#1A1D24',
  rule: '#2C313B',
  ink: '#F3F4F6',
  muted: '#A7AEBB',
  mutedTint: '#272B34',
  gain: '#4ADEA5',
  gainTint: '#12332A',
  warn: '#FBBF4D',
  warnTint: '#3A2C10',
  loss: '#FCA5A5',
  lossTint: '#3F1A1A',
  info: '#93BBFD',
  infoTint: '#18294A',
};

/** What a spool ring can show. A spool type stores the name. */
const SWATCHES = {
  black: '#0A0A0A',
  gray: '#8A9099',
  silver: '#C4C9D1',
  white: '#F6F4EC',
  beige: '#D9C3A0',
  brown: '#80552F',
  red: '#D63333',
  orange: '#E8843A',
  gold: '#CFA232',
  yellow: '#F2D03B',
  olive: '#6B7A3A',
  green: '#2F9E55',
  teal: '#16A3A3',
  blue: '#2F74DB',
  navy: '#243B73',
  purple: '#7B5CE0',
  pink: '#EE7FB4',
  clear: '#DCEBF0',
};

const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Size and line height. */
const TYPE = { xs: [12, 16], sm: [14, 20], md: [16, 22], lg: [20, 26], xl: [26, 32], xxl: [34, 40], giant: [42, 48] };

const RADII = { sm: 8, md: 12, lg: 18, xl: 26, full: 999 };
const COLUMN_WIDTH = 640;
const CARD_SHADOW = { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.05)' };
const FLOAT_SHADOW = { boxShadow: '0 4px 12px rgba(163, 22, 107, 0.3)' };

module.exports = { PALETTES: { light, dark }, SWATCHES, FONTS, TYPE, RADII, COLUMN_WIDTH, CARD_SHADOW, FLOAT_SHADOW };

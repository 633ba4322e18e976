import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runExpo } from '../../dev/browser/exportApp';
import { TEST_KEY } from '../../dev/etsy/testLogin';

const inApp = (file) => path.join(ROOT, 'app', file);

describe('the production entry’s bundles', () => {
  beforeAll(() =>
    runExpo('app', [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--source-maps',
      '--output-dir',
      'dist/phones',
    ]),
  );

  test.each(['ios', 'android'])(
    'for %s hold the phone’s services, and no stand-in, sample, test login or browser engine',
    (platform) => {
      const folder = inApp(`dist/phones/_expo/static/js/${platform}`);
      const bundleFile = (ending) =>
        readFileSync(
          path.join(
            folder,
            readdirSync(folder).find((name) => name.endsWith(ending)),
          ),
          'utf8',
        );
      const { sources } = JSON.parse(bundleFile('.map'));
      const twins = readdirSync(inApp('.'), { recursive: true }).filter((file) =>
        /^(platform|src)\/.*\.native\.js$/.test(file),
      );

      expect(sources).toEqual(expect.arrayContaining(twins.map((file) => `/app/${file}`)));
      expect(
        twins.map((file) => `/app/${file.replace('.native', '')}`).filter((webTwin) => sources.includes(webTwin)),
      ).toEqual([]);
      expect(
        sources.filter((source) =>
          /^\/(dev|test|server)\/|\.test\.js|platform\/ocr|onnxruntime|paddleocr|zxing|idb-keyval/.test(source),
        ),
      ).toEqual([]);
      for (const text of [TEST_KEY.sharedSecret, 'SamplePrints', 'stand-in-store'])
        expect(bundleFile('.js').includes(text)).toBe(false);
    },
  );
});

describe('the native projects that prebuild writes', () => {
  // In a copy, so that a developer's own native projects are left alone.
  const COPY = 'build/prebuild';
  const inCopy = (file) => path.join(ROOT, COPY, file);
  const read = (file) => readFileSync(inCopy(file), 'utf8');

  beforeAll(() => {
    for (const name of ['package.json', 'app.config.js', 'assets', 'plugins', 'src/constants'])
      cpSync(inApp(name), inCopy(name), { recursive: true });
    return runExpo(COPY, ['prebuild', '--no-install']);
  });
  afterAll(() => rmSync(inCopy('.'), { recursive: true }));

  test('for iOS have the name, icon, scheme, background mode and only the permissions that are used', () => {
    const info = read('ios/Layertally/Info.plist').replace(/>\s+</g, '><');
    expect(info).toContain('<key>CFBundleDisplayName</key><string>Layertally</string>');
    expect(info).toContain('<string>layertally</string>');
    expect(/<key>UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(info)[1]).toContain('<string>processing</string>');
    expect(info).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
    expect(info.match(/NS\w+UsageDescription<\/key><string>\S+/g).sort()).toEqual(
      ['Camera', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription</key><string>Layertally`),
    );
    expect(readdirSync(inCopy('ios/Layertally/Images.xcassets/AppIcon.appiconset'))).toContain(
      'App-Icon-1024x1024@1x.png',
    );
  });

  test('for Android have the name, icons, scheme, room for the books and only the permissions that are used', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)].filter(
      ([, , rest]) => !rest.includes('remove'),
    );
    expect(asked.map(([, name]) => name).sort()).toEqual(['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS']);
    expect(manifest).toContain('android:scheme="layertally"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Layertally<');
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=600');
    expect(readdirSync(inCopy('android/app/src/main/res'), { recursive: true })).toEqual(
      expect.arrayContaining([
        'xml/data_extraction_rules.xml',
        'drawable-xxxhdpi/notification_icon.png',
        'mipmap-xxxhdpi/ic_launcher_foreground.webp',
      ]),
    );
  });
});

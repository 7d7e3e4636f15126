import { execSync } from 'node:child_process';

/** Returns the app configuration with the native files that its plugins generate. */
function introspectReleaseConfig(apiUrl) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  return JSON.parse(execSync('npx expo config --type introspect --json', { env, stdio: 'pipe' }));
}

test('a release build rejects an http API URL', () => {
  expect(() => introspectReleaseConfig('http://api.reshipa.example')).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL',
  );
});

describe('release configuration', () => {
  let config;
  beforeAll(() => {
    config = introspectReleaseConfig('https://api.reshipa.example');
  });

  test('iOS registers the sign-in scheme', () => {
    const schemes = config.ios.infoPlist.CFBundleURLTypes.flatMap(
      (type) => type.CFBundleURLSchemes,
    );

    expect(schemes).toContain('reshipa');
  });

  test('iOS adopts the scene life cycle', () => {
    expect(config.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('iOS lets each screen set the status bar', () => {
    expect(config.ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('an iPad supports all four orientations, which split view requires', () => {
    expect(config.ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('iOS omits %s', (key) => {
    expect(config.ios.infoPlist).not.toHaveProperty(key);
  });

  test('Android requests only the camera and the network', () => {
    expect(new Set(config.android.permissions)).toEqual(
      new Set(['android.permission.CAMERA', 'android.permission.INTERNET']),
    );
  });
});

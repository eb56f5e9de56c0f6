import { execFileSync } from 'node:child_process';

import createConfig from '../../app.config';

describe('the generated native configuration', () => {
  let infoPlist: Record<string, unknown>;
  let manifest: Record<string, { $: Record<string, string> }[]>;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it('requests only camera and photo access on iOS', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('requests no runtime permission but the camera on Android', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('supports all four orientations on an iPad', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('registers the URL scheme of the sign-in redirect', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: expect.arrayContaining(['latchwalk']) },
    ]);
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  function setEnvironment(mode: string, apiUrl: string) {
    Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });
  }

  afterEach(() => setEnvironment('test', ''));

  it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
    'is refused as %p in a release build',
    (apiUrl) => {
      setEnvironment('production', apiUrl);

      expect(createConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
    },
  );

  it.each([
    ['https://api.example.com', 'production'],
    ['http://192.168.1.20:8080', 'development'],
  ] as const)('is accepted as %s in %s', (apiUrl, mode) => {
    setEnvironment(mode, apiUrl);

    expect(createConfig).not.toThrow();
  });
});

import { json } from 'node:stream/consumers';
import { spawnExpo } from '../scripts/spawnExpo';

let infoPlist;
let manifest;

beforeAll(async () => {
  const expo = spawnExpo(['config', '--type', 'introspect', '--json'], {}, ['ignore', 'pipe', 'inherit']);
  const { ios, android } = (await json(expo.stdout))._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function listPermissions(elementName) {
  return manifest[elementName]
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

// expo-location links the motion API, so App Store Connect rejects a build without its text (expo/expo#49319).
it.each(['BluetoothAlways', 'Camera', 'PhotoLibrary', 'LocationWhenInUse', 'Motion'])(
  'explains the iOS permission %s',
  (permission) => {
    expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Sightglass /);
  },
);

it.each(['Microphone', 'LocationAlways', 'FaceID'])(
  'does not declare the iOS permission %s',
  (permission) => {
    expect(infoPlist).not.toHaveProperty(`NS${permission}UsageDescription`);
  },
);

it('declares the Android permissions for probes, photos and location', () => {
  expect(listPermissions('uses-permission')).toEqual(
    expect.arrayContaining(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'CAMERA', 'ACCESS_FINE_LOCATION']),
  );
});

it.each(['RECORD_AUDIO', 'ACCESS_BACKGROUND_LOCATION', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'does not declare the Android permission %s',
  (permission) => {
    expect(listPermissions('uses-permission')).not.toContain(permission);
  },
);

it('does not declare the Android location permissions twice', () => {
  expect(listPermissions('uses-permission-sdk-23')).toEqual([]);
});

it('registers the URL scheme', () => {
  expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('sightglass');
});

it('adopts the scene life cycle, without which a build from Xcode 27 stops at launch', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

it("uses the app's own Android backup rules", () => {
  expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

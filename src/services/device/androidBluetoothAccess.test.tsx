import { PermissionsAndroid } from 'react-native';
import { findAndroidRestriction, requestAndroidPermissions } from './androidBluetoothAccess';

jest.mock('expo-location', () => ({ hasServicesEnabledAsync: async () => false }));

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('on API level %i, requests %j', async (apiLevel, permissions) => {
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

  await requestAndroidPermissions(apiLevel);

  expect(requestMultiple).toHaveBeenLastCalledWith(permissions);
});

it.each([
  [30, 'location_off'],
  [31, undefined],
])('on API level %i with location services off, the restriction is %s', async (apiLevel, restriction) => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

  expect(await findAndroidRestriction(apiLevel)).toBe(restriction);
});

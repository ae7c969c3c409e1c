import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function requestAndroidPermissions(apiLevel: number): Promise<void> {
  await PermissionsAndroid.requestMultiple(getRequiredPermissions(apiLevel));
}

/** Android reports the adapter as powered on even when the app may not scan. Shows no prompt. */
export async function findAndroidRestriction(
  apiLevel: number,
): Promise<'denied' | 'location_off' | undefined> {
  const grants = await Promise.all(
    getRequiredPermissions(apiLevel).map((permission) => PermissionsAndroid.check(permission)),
  );
  if (grants.includes(false)) {
    return 'denied';
  }
  if (apiLevel < ANDROID_12_API_LEVEL && !(await hasServicesEnabledAsync())) {
    return 'location_off';
  }
  return undefined;
}

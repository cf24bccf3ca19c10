import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS has none to request: it asks by itself when the first `BleManager` is constructed. */
function listPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function requestBluetoothPermission(): Promise<'granted' | 'denied' | 'blocked'> {
  const permissions = listPermissions();
  if (permissions.length === 0) return 'granted';
  const statuses = Object.values(await PermissionsAndroid.requestMultiple(permissions));
  if (statuses.includes('never_ask_again')) return 'blocked';
  return statuses.includes('denied') ? 'denied' : 'granted';
}

/** Never prompts. */
export async function hasBluetoothPermission(): Promise<boolean> {
  const grants = await Promise.all(
    listPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

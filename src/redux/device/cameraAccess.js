import { PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native';

/** @typedef {import('react-native').TurboModule & {requestDeviceCameraAuthorization(): Promise<boolean>}} CameraKit */

/** Asks the first time, and says whether the camera may be used. */
export async function mayUseCamera() {
  if (Platform.OS === 'android') {
    return (await PermissionsAndroid.request('android.permission.CAMERA')) === 'granted';
  }
  // The method of this name on the library's view only checks, and never asks.
  const kit = /** @type {CameraKit} */ (TurboModuleRegistry.getEnforcing('RNCameraKitModule'));
  return kit.requestDeviceCameraAuthorization();
}

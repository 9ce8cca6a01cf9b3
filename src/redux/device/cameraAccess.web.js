/**
 * A browser asks by itself, when the camera starts.
 * @type {typeof import('./cameraAccess').mayUseCamera}
 */
export const mayUseCamera = async () => true;

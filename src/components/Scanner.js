import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

/** @typedef {{onCode: (code: string) => void, onFailure: () => void}} ScannerProps */

/** The two platforms have their own names for Interleaved 2 of 5. */
const FORMATS = /** @type {const} */ (['qr', 'code-128', 'itf', 'interleaved-2of5']);

/**
 * Fills its parent with the camera, and reports each code in view several times a second.
 * @param {ScannerProps} props
 */
export function Scanner({ onCode, onFailure }) {
  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      allowedBarcodeTypes={[...FORMATS]}
      scanThrottleDelay={150}
      resizeMode="cover"
      onReadCode={({ nativeEvent }) => onCode(nativeEvent.codeStringValue)}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

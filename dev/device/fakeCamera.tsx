import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../../src/services/device/camera';
import { CONDENSER_IMAGE, NAMEPLATE_IMAGE } from './sampleImages';

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean;
  /** Holds a QR code in front of the open preview. */
  showQrCode: (text: string) => void;
}

/** Shows a drawn condenser and its nameplate, alternating after each picture. */
export function createFakeCamera(): FakeCamera {
  const qrCodeListeners = new Set<CameraPreviewProps['onQrCode']>();

  function FakeCameraPreview({ ref, onReady, onQrCode }: CameraPreviewProps): ReactElement {
    const [image, setImage] = useState(CONDENSER_IMAGE);

    useImperativeHandle(ref, () => ({
      takePicture() {
        setImage(image === CONDENSER_IMAGE ? NAMEPLATE_IMAGE : CONDENSER_IMAGE);
        return Promise.resolve(image);
      },
    }));
    useEffect(() => onReady?.(), [onReady]);
    useEffect(() => {
      qrCodeListeners.add(onQrCode);
      return () => void qrCodeListeners.delete(onQrCode);
    }, [onQrCode]);

    return <Image testID="camera-preview" source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />;
  }

  const camera: FakeCamera = {
    isPermissionGranted: true,
    hasPermission: () => Promise.resolve(camera.isPermissionGranted),
    requestPermission: () => camera.hasPermission(),
    showQrCode: (text) => qrCodeListeners.forEach((listener) => listener?.(text)),
    Preview: FakeCameraPreview,
  };
  return camera;
}

import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { SourceImage } from './imageResizer';

export interface CameraHandle {
  takePicture: () => Promise<SourceImage>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  /** `takePicture` fails before this is called. */
  onReady?: () => void;
  /** The camera could not start, for example because another app is using it. */
  onError: () => void;
  /** Enables scanning. It is called for every frame that shows a QR code. */
  onQrCode?: (text: string) => void;
}

export interface Camera {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** The rear camera's picture. It fills its parent and needs the permission. */
  Preview: ComponentType<CameraPreviewProps>;
}

function CameraPreview({ ref, isTorchOn, onReady, onError, onQrCode }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePicture needs a mounted CameraView');
      }
      return picture;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onQrCode && { barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};

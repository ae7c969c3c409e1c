import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, CameraPreviewProps } from '../../src/services/device/camera';
import { CONDENSER_IMAGE, NAMEPLATE_IMAGE } from './sampleImages';

export interface FakeCamera extends Camera {
  permission: StoreApi<{ isGranted: boolean }>;
  /** Holds a QR code in front of the open preview. */
  showQrCode: (text: string) => void;
}

/** Shows a drawn condenser and its nameplate, alternating after each picture. */
export function createFakeCamera(renderImage: (uri: string) => ReactNode): FakeCamera {
  const permission = createStore(() => ({ isGranted: true }));
  const hasPermission = (): Promise<boolean> => Promise.resolve(permission.getState().isGranted);
  const qrCodeListeners = new Set<CameraPreviewProps['onQrCode']>();

  function FakeCameraPreview({ ref, onReady, onQrCode }: CameraPreviewProps): ReactNode {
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

    return renderImage(image.uri);
  }

  return {
    permission,
    hasPermission,
    requestPermission: hasPermission,
    showQrCode: (text) => qrCodeListeners.forEach((listener) => listener?.(text)),
    Preview: FakeCameraPreview,
  };
}

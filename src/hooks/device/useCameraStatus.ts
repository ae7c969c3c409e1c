import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

type PreviewStatus = 'starting' | 'ready' | 'failed';

export interface CameraStatus {
  status: 'requesting_permission' | 'denied' | PreviewStatus;
  setPreviewStatus: (status: PreviewStatus) => void;
}

/** Requests the camera permission on mount, and checks it again when the user returns from Settings. */
export function useCameraStatus(): CameraStatus {
  const { camera, appLifecycle } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  const [previewStatus, setPreviewStatus] = useState<PreviewStatus>('starting');

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) {
        void camera.hasPermission().then(setIsGranted);
      }
    });
  }, [camera, appLifecycle]);

  if (isGranted === undefined) {
    return { status: 'requesting_permission', setPreviewStatus };
  }
  return { status: isGranted ? previewStatus : 'denied', setPreviewStatus };
}

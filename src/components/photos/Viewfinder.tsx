import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { CameraStatus } from '../../hooks/device/useCameraStatus';
import type { CameraPreviewProps } from '../../services/device/camera';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

interface ViewfinderProps extends Omit<CameraPreviewProps, 'onReady' | 'onError'> {
  cameraStatus: CameraStatus;
}

/** Fills its parent with the camera's picture, or with the reason why there is none. */
export function Viewfinder({ cameraStatus, ...previewProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera, systemLinks } = useServices();
  const { status, setPreviewStatus } = cameraStatus;

  if (status === 'requesting_permission') {
    return <LoadingState />;
  }
  if (status === 'denied' || status === 'failed') {
    const actions = {
      denied: { label: t('common.openSettings'), onPress: () => void systemLinks.openAppSettings() },
      failed: { label: t('common.retry'), onPress: () => setPreviewStatus('starting') },
    };
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon="camera-off-outline"
          title={t(`photos.camera.${status}.title`)}
          message={t(`photos.camera.${status}.message`)}
          action={actions[status]}
        />
      </ScrollView>
    );
  }
  return (
    <camera.Preview
      {...previewProps}
      onReady={() => setPreviewStatus('ready')}
      onError={() => setPreviewStatus('failed')}
    />
  );
}

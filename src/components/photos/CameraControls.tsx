import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraStatus } from '../../hooks/device/useCameraStatus';
import type { PhotoAddition } from '../../hooks/photos/useAddPhotos';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { ShutterButton } from './ShutterButton';

interface CameraControlsProps {
  status: CameraStatus['status'];
  addition: PhotoAddition;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onShutter: () => void;
}

/** Without a camera, only the library is offered. */
export function CameraControls({
  status,
  addition,
  isTorchOn,
  onToggleTorch,
  onShutter,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { addedCount, isPending, pickPhotos } = addition;
  const libraryAction = { label: t('photos.camera.library'), onPress: pickPhotos };

  if (status === 'denied' || status === 'failed') {
    return <Button variant="secondary" icon="image-multiple-outline" isBusy={isPending} {...libraryAction} />;
  }
  return (
    <>
      <Row justify="center" aria-live="polite">
        {addedCount === 0 ? (
          <StatusLine text={t('photos.camera.hint')} />
        ) : (
          <StatusLine
            icon="check-circle"
            color="success"
            text={t('photos.camera.addedCount', { count: addedCount })}
          />
        )}
      </Row>
      <Row justify="space-around">
        <IconButton icon="image-multiple-outline" color="text" isDisabled={isPending} {...libraryAction} />
        <ShutterButton isBusy={isPending} isDisabled={status !== 'ready'} onPress={onShutter} />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'warning' : 'text'}
          label={t(isTorchOn ? 'photos.camera.turnTorchOff' : 'photos.camera.turnTorchOn')}
          onPress={onToggleTorch}
        />
      </Row>
    </>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import type { CameraHandle } from '../../services/device/camera';
import type { PhotoParent } from '../../services/photos/photoStore';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { AddPhotoErrors } from './AddPhotoErrors';
import { DarkModal } from './DarkModal';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

interface CameraModalProps {
  parent: PhotoParent;
  onClose: () => void;
}

/** Stays open for a series of photos. Without a camera it offers the library. */
export function CameraModal({ parent, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const cameraStatus = useCameraStatus();
  const addition = useAddPhotos(parent, onClose);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { addedCount, isPending } = addition;
  const hasCamera = cameraStatus.status !== 'denied' && cameraStatus.status !== 'failed';
  const libraryAction = { label: t('photos.camera.library'), onPress: addition.pickPhotos };

  const footer = (
    <>
      <AddPhotoErrors addition={addition} />
      <Row justify="center" aria-live="polite">
        {addedCount > 0 && (
          <StatusLine
            icon="check-circle"
            color="success"
            text={t('photos.camera.addedCount', { count: addedCount })}
          />
        )}
        {addedCount === 0 && hasCamera && <StatusLine text={t('photos.camera.hint')} />}
      </Row>
      {hasCamera ? (
        <Row justify="space-around">
          <IconButton icon="image-multiple-outline" color="text" isDisabled={isPending} {...libraryAction} />
          <ShutterButton
            isBusy={isPending}
            isDisabled={cameraStatus.status !== 'ready'}
            onPress={() => cameraRef.current && addition.takePhoto(cameraRef.current)}
          />
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'warning' : 'text'}
            label={t(isTorchOn ? 'photos.camera.turnTorchOff' : 'photos.camera.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      ) : (
        <Button variant="secondary" icon="image-multiple-outline" isBusy={isPending} {...libraryAction} />
      )}
    </>
  );

  return (
    <DarkModal
      title={t('photos.add')}
      closeLabel={t('common.done')}
      onClose={addition.finish}
      footer={footer}
    >
      <Viewfinder ref={cameraRef} cameraStatus={cameraStatus} isTorchOn={isTorchOn} />
    </DarkModal>
  );
}

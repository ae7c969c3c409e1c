import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraStatus } from '../../hooks/device/useCameraStatus';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import type { CameraHandle } from '../../services/device/camera';
import type { PhotoParent } from '../../services/photos/photoStore';
import { AddPhotoErrors } from './AddPhotoErrors';
import { CameraControls } from './CameraControls';
import { DarkModal } from './DarkModal';
import { Viewfinder } from './Viewfinder';

interface CameraModalProps {
  parent: PhotoParent;
  onClose: () => void;
}

/** Stays open for a series of photos. */
export function CameraModal({ parent, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const cameraStatus = useCameraStatus();
  const addition = useAddPhotos(parent, onClose);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const footer = (
    <>
      <AddPhotoErrors addition={addition} />
      <CameraControls
        status={cameraStatus.status}
        addition={addition}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onShutter={() => cameraRef.current && addition.takePhoto(cameraRef.current)}
      />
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

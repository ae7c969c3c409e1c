import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { usePhotoPermissions } from '../../hooks/photos/usePhotoPermissions';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { DeleteButton } from '../records/DeleteButton';

interface DeletePhotoButtonProps {
  photo: ListedPhoto;
  onDeleted: () => void;
}

export function DeletePhotoButton({ photo, onDeleted }: DeletePhotoButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { photos } = useAccount();
  const { canDelete } = usePhotoPermissions();
  const isUploaded = photo.uploadState === 'uploaded';

  if (!canDelete(photo)) {
    return null;
  }
  return (
    <DeleteButton
      label={t('photos.viewer.delete')}
      confirmationTitle={t('photos.viewer.deleteTitle')}
      confirmationMessage={t(
        isUploaded ? 'photos.viewer.deleteSharedMessage' : 'photos.viewer.deleteLocalMessage',
      )}
      deleteRecord={() => photos.remove(photo.id)}
      onDeleted={onDeleted}
    />
  );
}

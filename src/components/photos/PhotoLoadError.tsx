import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUri } from '../../hooks/photos/usePhotos';
import { isConnectivityError } from '../../services/api/apiFailure';
import { Banner } from '../ui/Banner';

export function PhotoLoadError({ photoId }: { photoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { error, refetch } = usePhotoUri(photoId, 'full');

  return (
    error && (
      <Banner
        tone="warning"
        message={t(isConnectivityError(error) ? 'photos.viewer.offline' : 'photos.viewer.loadFailed')}
        actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
      />
    )
  );
}

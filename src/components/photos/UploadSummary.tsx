import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { Banner } from '../ui/Banner';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { StatusLine } from '../ui/StatusLine';
import { UPLOAD_STATE_STYLES } from './uploadStateStyles';

export function UploadSummary({ photos }: { photos: ListedPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const retry = useExclusiveMutation(useAccount().photos.retryFailedUploads);
  const pendingCount = photos.filter(({ uploadState }) => uploadState === 'pending').length;
  const failures = photos.flatMap(({ uploadFailure }) => uploadFailure ?? []);

  return (
    <>
      {pendingCount > 0 && (
        <StatusLine
          icon={UPLOAD_STATE_STYLES.pending.icon}
          color="warning"
          text={t('photos.pendingCount', { count: pendingCount })}
        />
      )}
      {failures.length > 0 && (
        <Banner
          tone="danger"
          title={t('photos.failedCount', { count: failures.length })}
          message={[...new Set(failures)].map((failure) => t(`photos.uploadFailure.${failure}`)).join('\n')}
          actions={[{ label: t('common.retry'), onPress: retry.mutate }]}
        />
      )}
      {retry.isError && <SaveErrorBanner />}
    </>
  );
}

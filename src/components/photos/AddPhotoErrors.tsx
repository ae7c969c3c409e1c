import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoAddition } from '../../hooks/photos/useAddPhotos';
import {
  countOutcomes,
  IMAGE_REFUSALS,
  MAX_SOURCE_MEGABYTES,
  MAX_SOURCE_MEGAPIXELS,
} from '../../services/photos/addPhotos';
import { Banner } from '../ui/Banner';

const LIMITS = { megabytes: MAX_SOURCE_MEGABYTES, megapixels: MAX_SOURCE_MEGAPIXELS };

export function AddPhotoErrors({ addition }: { addition: PhotoAddition }): ReactNode {
  const { t } = useTranslation();
  const { isError, lastOutcomes } = addition;

  if (isError) {
    return (
      <Banner tone="danger" title={t('photos.addFailed.title')} message={t('photos.addFailed.message')} />
    );
  }
  return IMAGE_REFUSALS.filter((refusal) => lastOutcomes.includes(refusal)).map((refusal) => (
    <Banner
      key={refusal}
      tone="danger"
      title={t(`photos.refusal.${refusal}.title`, { count: countOutcomes(lastOutcomes, refusal) })}
      message={t(`photos.refusal.${refusal}.message`, LIMITS)}
    />
  ));
}

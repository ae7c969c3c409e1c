import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { Section } from '../ui/Section';
import { PhotoList } from './PhotoList';

/** The failed uploads of all sites and reading sets, which explain a pending count that does not reach zero. */
export function FailedPhotosSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: photos = [] } = usePhotos({ hasFailed: true });

  return photos.length === 0 ? null : (
    <Section title={t('photos.title')}>
      <PhotoList photos={photos} />
    </Section>
  );
}

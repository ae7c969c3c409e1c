import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Photo } from '../../../common/records/photo';
import { MAX_REPORT_PHOTO_COUNT } from '../../../common/reports/composition';
import { SPACING } from '../../../common/theme';
import { formatDateTime } from '../../services/i18n/formatDates';
import { Section } from '../ui/Section';
import { StatusLine } from '../ui/StatusLine';
import { PhotoCheckbox } from './PhotoCheckbox';
import type { ReportFieldProps } from './reportFieldProps';
import { toggleId } from './toggleId';

export function PhotosField({
  control,
  photos,
}: ReportFieldProps & { photos: Photo[] }): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'composition.photoIds' });
  const selectedIds = field.value.filter((photoId) => photos.some(({ id }) => id === photoId));
  const isFull = selectedIds.length >= MAX_REPORT_PHOTO_COUNT;

  if (photos.length === 0) {
    return null;
  }
  return (
    <Section title={t('reports.composer.photos', { count: selectedIds.length })}>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACING.sm }}
        renderItem={({ item, index }) => (
          <PhotoCheckbox
            photoId={item.id}
            label={t('reports.composer.photo', { number: index + 1, time: formatDateTime(item.takenAt) })}
            isSelected={selectedIds.includes(item.id)}
            canSelect={!isFull}
            onPress={() => field.onChange(toggleId(selectedIds, item.id))}
          />
        )}
      />
      {isFull && (
        <StatusLine
          icon="information-outline"
          text={t('reports.composer.tooManyPhotos', { maxCount: MAX_REPORT_PHOTO_COUNT })}
        />
      )}
    </Section>
  );
}

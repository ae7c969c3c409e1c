import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorName } from '../../hooks/account/useAuthorName';
import { formatDateTime } from '../../services/i18n/formatDates';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { UPLOAD_STATE_STYLES } from './uploadStateStyles';

export function PhotoCaption({ photo }: { photo: ListedPhoto }): ReactElement {
  const { t } = useTranslation();
  const authorName = useAuthorName(photo.createdBy);
  const { uploadState, takenAt } = photo;

  return (
    <Column flex={1} gap="xs" style={{ alignItems: 'center' }}>
      {uploadState !== 'local' && (
        <Text weight="semibold" align="center" numberOfLines={2}>
          {authorName}
        </Text>
      )}
      <Text size="caption" color="textSecondary" align="center">
        {formatDateTime(takenAt)}
      </Text>
      <Badge label={t(`photos.uploadState.${uploadState}`)} {...UPLOAD_STATE_STYLES[uploadState]} />
    </Column>
  );
}

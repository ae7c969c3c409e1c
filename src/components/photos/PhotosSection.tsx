import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { usePhotoPermissions } from '../../hooks/photos/usePhotoPermissions';
import { usePhotos } from '../../hooks/photos/usePhotos';
import type { PhotoParent } from '../../services/photos/photoStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CameraModal } from './CameraModal';
import { PhotoList } from './PhotoList';

/** The photos of a reading set, or of a site and its reading sets. */
export function PhotosSection({ parent }: { parent: PhotoParent }): ReactElement {
  const { t } = useTranslation();
  const query = usePhotos('setId' in parent ? { setIds: [parent.setId] } : parent);
  const { canAdd } = usePhotoPermissions();
  const cameraModal = useDisclosure();
  const isEmpty = query.data?.length === 0;

  return (
    <Section title={t('photos.title')}>
      {!isEmpty && <QueryContent query={query}>{(photos) => <PhotoList photos={photos} />}</QueryContent>}
      {isEmpty && !canAdd && <Text color="textSecondary">{t('photos.empty')}</Text>}
      {canAdd && (
        <ListGroup>
          <ListRow
            icon="camera-plus-outline"
            title={t('photos.add')}
            titleColor="primary"
            description={isEmpty ? t('photos.emptyPrompt') : undefined}
            hasChevron={false}
            onPress={cameraModal.open}
          />
        </ListGroup>
      )}
      {cameraModal.isOpen && <CameraModal parent={parent} onClose={cameraModal.close} />}
    </Section>
  );
}

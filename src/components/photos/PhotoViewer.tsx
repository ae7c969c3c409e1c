import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SPACING } from '../../../common/theme';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { DarkModal } from './DarkModal';
import { DeletePhotoButton } from './DeletePhotoButton';
import { FullPhoto } from './FullPhoto';
import { PhotoCaption } from './PhotoCaption';
import { PhotoLoadError } from './PhotoLoadError';

interface PhotoViewerProps {
  photos: ListedPhoto[];
  /** The element of `photos` that is shown. */
  photo: ListedPhoto;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, photo, onIndexChange, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const index = photos.indexOf(photo);

  const footer = (
    <>
      <PhotoLoadError photoId={photo.id} />
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('photos.viewer.previous')}
          isDisabled={photo === photos.at(0)}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <PhotoCaption photo={photo} />
        <IconButton
          icon="chevron-right"
          label={t('photos.viewer.next')}
          isDisabled={photo === photos.at(-1)}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </Row>
      <DeletePhotoButton photo={photo} onDeleted={onClose} />
    </>
  );

  return (
    <DarkModal
      title={t('photos.position', { number: index + 1, total: photos.length })}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={footer}
    >
      <Column flex={1} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        <Gallery
          // Gallery keeps its own index, which would select another photo after a sync changes the list.
          key={photos.map(({ id }) => id).join()}
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={SPACING.lg}
          keyExtractor={({ id }) => id}
          renderItem={({ id }) => <FullPhoto photoId={id} frameSize={frameSize} />}
          onIndexChange={onIndexChange}
        />
      </Column>
    </DarkModal>
  );
}

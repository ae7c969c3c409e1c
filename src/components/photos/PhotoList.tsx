import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { UploadSummary } from './UploadSummary';

/** A row of thumbnails that open the viewer. It is virtualized, so only thumbnails near the screen download. */
export function PhotoList({ photos }: { photos: ListedPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPhoto = photos.find(({ id }) => id === selectedId);

  return (
    <>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <PhotoTile
            photo={item}
            label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
      <UploadSummary photos={photos} />
      {selectedPhoto && (
        <PhotoViewer
          photos={photos}
          photo={selectedPhoto}
          onIndexChange={(index) => setSelectedId(photos[index]?.id)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls past the screen's padding.
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhotoUri } from '../../hooks/photos/usePhotos';
import { Icon } from '../ui/Icon';
import { LocalImage } from './LocalImage';

const DEFAULT_SIZE = 100;

interface PhotoThumbnailProps {
  photoId: string;
  size?: number;
  /** Drawn over the picture, such as a badge. */
  children?: ReactNode;
}

/** A square crop of a photo. It is decorative: the control around it carries the accessible name. */
export function PhotoThumbnail({
  photoId,
  size = DEFAULT_SIZE,
  children,
}: PhotoThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { data: uri, errorUpdateCount } = usePhotoUri(photoId, 'thumbnail');

  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.border }]}>
      {uri ? (
        <LocalImage testID="photo-thumbnail" source={uri} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={errorUpdateCount > 0 ? 'cloud-off-outline' : 'image-outline'} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: CORNER_RADIUS },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, TONE_COLORS } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { ListedPhoto } from '../../services/photos/listPhotos';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UPLOAD_STATE_STYLES } from './uploadStateStyles';

interface PhotoTileProps {
  photo: ListedPhoto;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ photo: { id, uploadState }, label, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = UPLOAD_STATE_STYLES[uploadState];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Touchable aria-label={`${label}, ${t(`photos.uploadState.${uploadState}`)}`} onPress={onPress}>
      <PhotoThumbnail photoId={id}>
        {(uploadState === 'pending' || uploadState === 'failed') && (
          <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={18} color={foreground} />
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
});

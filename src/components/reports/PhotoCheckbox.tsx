import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PhotoCheckboxProps {
  photoId: string;
  label: string;
  isSelected: boolean;
  canSelect: boolean;
  onPress: () => void;
}

export function PhotoCheckbox({
  photoId,
  label,
  isSelected,
  canSelect,
  onPress,
}: PhotoCheckboxProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={!isSelected && !canSelect}
      onPress={onPress}
    >
      <PhotoThumbnail photoId={photoId}>
        <View style={[styles.mark, { backgroundColor: colors.surface }]}>
          {isSelected ? (
            <Icon name="checkbox-marked" color="primary" />
          ) : (
            <Icon name="checkbox-blank-outline" />
          )}
        </View>
      </PhotoThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, borderRadius: SPACING.xs },
});

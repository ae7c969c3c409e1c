import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/Touchable';

const DIAMETER = 80;

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('photos.camera.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        {isBusy && <ActivityIndicator color={colors.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: SPACING.xs,
    borderRadius: DIAMETER / 2,
    borderWidth: 4,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: DIAMETER / 2 },
});

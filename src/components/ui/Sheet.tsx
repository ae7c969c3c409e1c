import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/device/useBackButton';
import type { ButtonAction } from './Button';
import { OverlayHeader } from './OverlayHeader';

interface SheetProps {
  title: string;
  titleColor?: ColorName;
  /** Replaces the Close button. */
  action?: ButtonAction;
  /** Called for a downward swipe, a tap on the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.35}
    />
  );
}

/** A bottom sheet above the tab bar. It is open while it is mounted and its screen is focused. */
export function Sheet({ title, titleColor, action, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  // The portal renders outside the screen, so the screen's navigation context is provided again.
  const navigation = useContext(NavigationContext);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  if (!isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          enablePanDownToClose
          handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.border }]}
          handleStyle={styles.handle}
          onClose={onClose}
          topInset={insets.top}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <OverlayHeader
              title={title}
              titleColor={titleColor}
              action={action ?? { label: t('common.close'), onPress: onClose }}
            />
            <NavigationContext value={navigation}>{children}</NavigationContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: SPACING.xl },
  handle: { paddingBottom: 0 },
  handleIndicator: { width: 40 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

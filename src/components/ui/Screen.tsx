import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The space kept between a focused field and the keyboard: the footer and the field's error line. */
const FOCUSED_FIELD_OFFSET = 120;

interface ScreenProps extends ScreenHeaderProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` holds a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ footer, isScrollable = true, children, ...headerProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_OFFSET}
          contentContainerStyle={[styles.content, styles.scrollContent]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.screen, styles.content]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight }}
          style={[styles.footer, { backgroundColor: colors.background }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

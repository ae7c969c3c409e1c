import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { OverlayHeader } from './OverlayHeader';

/** The keyboard covers the home bar, so the bottom padding is the larger of the two heights. */
const SAFE_AREA_EDGES = { top: 'additive', bottom: 'maximum' } as const;

interface ModalScreenProps {
  title: string;
  /** Replaces "Cancel" where closing keeps the selection. */
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-height modal for a searchable picker. It is open while it is mounted. */
export function ModalScreen({ title, closeLabel, onClose, children }: ModalScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" allowSwipeDismissal onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView
          edges={SAFE_AREA_EDGES}
          style={[styles.content, { backgroundColor: colors.background, paddingBottom: keyboardHeight }]}
        >
          <OverlayHeader
            title={title}
            action={{ label: closeLabel ?? t('common.cancel'), onPress: onClose }}
          />
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

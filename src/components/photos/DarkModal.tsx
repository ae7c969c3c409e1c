import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DARK_COLORS, SPACING } from '../../../common/theme';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { Column } from '../ui/Column';
import { OverlayHeader } from '../ui/OverlayHeader';

interface DarkModalProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the space between the header and the footer, edge to edge. */
  children: ReactNode;
}

/** A full-screen modal for the camera or a photo, dark in both themes. It is open while it is mounted. */
export function DarkModal({ title, closeLabel, onClose, footer, children }: DarkModalProps): ReactElement {
  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <ThemeProvider colorScheme="dark">
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SafeAreaView style={styles.screen}>
              <View style={styles.bar}>
                <OverlayHeader title={title} action={{ label: closeLabel, onPress: onClose }} />
              </View>
              <Column flex={1}>{children}</Column>
              <ScrollView
                alwaysBounceVertical={false}
                style={styles.footer}
                contentContainerStyle={styles.bar}
              >
                {footer}
              </ScrollView>
            </SafeAreaView>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { flexGrow: 0, maxHeight: '60%' },
});

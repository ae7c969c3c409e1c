import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../common/theme';
import { Text } from '../../src/components/ui/Text';
import { ThemeProvider, useTheme } from '../../src/contexts/ThemeContext';
import type { DevEnvironment } from '../createDevEnvironment';
import { DevPanel } from './DevPanel';

const PHONE_WIDTH = 390;
const TOGGLE_HEIGHT = 28;

interface DevFrameProps {
  environment: DevEnvironment;
  children: ReactNode;
}

/** Draws the dev panel around the app: beside it in a wide window, and collapsed below it on a phone. */
export function DevFrame(props: DevFrameProps): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <DevLayout {...props} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function DevLayout({ environment, children }: DevFrameProps): ReactElement {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width > 2 * PHONE_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.frame, isWide && styles.wideFrame, { backgroundColor: colors.border }]}>
      <View style={[styles.pane, isWide && styles.widePane]}>{children}</View>
      {(isWide || isExpanded) && (
        <View style={[styles.pane, isWide && styles.widePane]}>
          <ScrollView contentContainerStyle={styles.panel}>
            <DevPanel environment={environment} />
          </ScrollView>
        </View>
      )}
      {!isWide && (
        <SafeAreaView edges={['bottom']}>
          <Pressable role="button" onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
            <Text size="caption" weight="semibold">
              Dev panel
            </Text>
          </Pressable>
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  wideFrame: { flexDirection: 'row', justifyContent: 'center' },
  pane: { flex: 1, overflow: 'hidden' },
  widePane: { maxWidth: PHONE_WIDTH },
  panel: { gap: SPACING.sm, padding: SPACING.lg },
  toggle: { height: TOGGLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

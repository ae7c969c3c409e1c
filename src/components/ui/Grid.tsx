import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../common/theme';

/** The window width, divided by the font scale, below which two columns would clip their text. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Two equal columns, or one with large system text. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%';

  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: cellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});

import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';

/** Aligns the columns of the chart's header and rows. */
export const chartStyles = StyleSheet.create({
  row: { minHeight: 44, paddingHorizontal: SPACING.lg, borderBottomWidth: 1 },
  temperatureCell: { flex: 1 },
  pressureCell: { flex: 2 },
});

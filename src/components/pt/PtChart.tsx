import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { buildPtChart, findNearestRowIndex, type PtChartRow } from '../../services/refrigerants/ptChart';
import type { Refrigerant } from '../../services/refrigerants/refrigerants';
import { Card } from '../ui/Card';
import { PtChartHeader } from './PtChartHeader';
import { PtChartItem } from './PtChartItem';

/** A typical comfort-cooling evaporator temperature. */
const DEFAULT_CENTER_TEMPERATURE_C = 4;

interface PtChartProps {
  refrigerant: Refrigerant;
  elevationM: number;
  /** The nearest row is highlighted and scrolled to the center. */
  temperatureC: number | undefined;
}

export function PtChart({ refrigerant, elevationM, temperatureC }: PtChartProps): ReactElement {
  const { units } = useUnitFormatter();
  const listRef = useRef<FlashListRef<PtChartRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const rows = useMemo(() => buildPtChart(refrigerant, elevationM, units), [refrigerant, elevationM, units]);
  const centerIndex = findNearestRowIndex(rows, temperatureC ?? DEFAULT_CENTER_TEMPERATURE_C);
  const highlightedIndex = temperatureC === undefined ? undefined : centerIndex;

  useEffect(() => {
    if (isLoaded) {
      void listRef.current?.scrollToIndex({ index: centerIndex, viewPosition: 0.5, animated: false });
    }
  }, [isLoaded, rows, centerIndex, temperatureC]);

  return (
    <Card style={styles.card}>
      <PtChartHeader />
      <FlashList
        ref={listRef}
        data={rows}
        extraData={highlightedIndex}
        keyExtractor={(row) => String(row.displayTemperature)}
        maintainVisibleContentPosition={{ disabled: true }}
        nestedScrollEnabled
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item, index }) => (
          <PtChartItem row={item} isHighlighted={index === highlightedIndex} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height bounds the list inside the screen's scroll view; flexGrow fills a taller screen.
  card: { height: 240, flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
});

import { useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createLinearScale } from '../../common/chartScale';
import { isInRange } from '../../common/range';
import { SPACING } from '../../common/theme';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import type { MapViewProps } from '../../src/services/device/createMapView';
import type { SitePin } from '../../src/services/sites/listSitePins';

const PIN_SIZE = 26;
const PIN_LABEL_WIDTH = 110;

/** Draws the pins at their relative positions, without tiles or gestures. */
export function FakeMapView({ ref, pins, initialBounds, colors, onPinsPress }: MapViewProps): ReactElement {
  const [[west, south, east, north], setBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({ fitBounds: setBounds }));
  const latitudes = { min: south, max: north };
  const longitudes = { min: west, max: east };
  const getTopPercent = createLinearScale(latitudes, 85, 10);
  const getLeftPercent = createLinearScale(longitudes, 10, 90);
  const visiblePins = pins.filter(({ lat, lng }) => isInRange(lat, latitudes) && isInRange(lng, longitudes));

  function pressPin(pin: SitePin): void {
    onPinsPress(pins.filter(({ lat, lng }) => lat === pin.lat && lng === pin.lng).map(({ id }) => id));
  }

  return (
    <View style={[styles.map, { backgroundColor: colors.primaryContainer }]}>
      <Text size="caption" color="textSecondary">
        {`Stand-in map at ${((south + north) / 2).toFixed(2)}, ${((west + east) / 2).toFixed(2)}`}
      </Text>
      {visiblePins.map((pin) => (
        <Touchable
          key={pin.id}
          onPress={() => pressPin(pin)}
          style={[styles.pin, { top: `${getTopPercent(pin.lat)}%`, left: `${getLeftPercent(pin.lng)}%` }]}
        >
          <View style={[styles.circle, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
          <Text size="caption" weight="semibold" align="center" numberOfLines={2}>
            {pin.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, padding: SPACING.sm },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    width: PIN_LABEL_WIDTH,
    marginLeft: -PIN_LABEL_WIDTH / 2,
    marginTop: -PIN_SIZE / 2,
  },
  circle: { width: PIN_SIZE, height: PIN_SIZE, borderRadius: PIN_SIZE / 2, borderWidth: 3 },
});

import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../../common/api/geo';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { usePositionLookup } from '../../hooks/device/usePositionLookup';
import type { MapViewHandle, MapViewProps } from '../../services/device/createMapView';
import { getCoordinates } from '../../services/geo/directions';
import { canSeparateByZoom, getMapBounds } from '../../services/geo/mapBounds';
import type { SitePin } from '../../services/sites/listSitePins';
import { PositionFailureBanner } from '../sites/PositionFailureBanner';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { StatusLine } from '../ui/StatusLine';
import { MapAttribution } from './MapAttribution';
import { MapSearchField } from './MapSearchField';

/** Up to this many sites under one tap are listed. For more, the map zooms in on them. */
const MAX_LISTED_PIN_COUNT = 25;

interface SiteMapProps {
  MapView: ComponentType<MapViewProps>;
  pins: SitePin[];
  onLoadError: () => void;
}

/** Opens on all sites, and centres on a searched address or the phone's position. */
export function SiteMap({ MapView, pins, onLoadError }: SiteMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useAppNavigation();
  const map = useRef<MapViewHandle>(null);
  const [listedPins, setListedPins] = useState<SitePin[]>([]);
  const position = usePositionLookup(getCoordinates, centerMap);

  function centerMap(coordinates: Coordinates): void {
    map.current?.fitBounds(getMapBounds([coordinates]));
  }

  function openSite({ id }: SitePin): void {
    setListedPins([]);
    navigation.navigate('SiteDetail', { siteId: id });
  }

  function handlePinsPress(siteIds: string[]): void {
    const pressedIds = new Set(siteIds);
    const pressedPins = pins.filter(({ id }) => pressedIds.has(id));
    if (pressedPins.length > MAX_LISTED_PIN_COUNT && canSeparateByZoom(pressedPins)) {
      map.current?.fitBounds(getMapBounds(pressedPins));
    } else if (pressedPins.length > 1) {
      setListedPins(pressedPins);
    } else if (pressedPins[0]) {
      openSite(pressedPins[0]);
    }
  }

  return (
    <>
      <MapSearchField onSelect={centerMap} />
      <PositionFailureBanner failure={position.failure} />
      {pins.length === 0 && <StatusLine icon="map-marker-question-outline" text={t('geo.map.noPins')} />}
      <Card style={styles.frame}>
        <MapView
          ref={map}
          pins={pins}
          initialBounds={getMapBounds(pins)}
          colors={colors}
          isDark={isDark}
          onPinsPress={handlePinsPress}
          onLoadError={onLoadError}
        />
        <Card style={styles.positionButton}>
          <IconButton
            icon="crosshairs-gps"
            label={t('geo.position.action')}
            isDisabled={position.isPending}
            onPress={position.lookUpPosition}
          />
        </Card>
        <MapAttribution />
      </Card>
      {listedPins.length > 0 && (
        <Sheet title={t('geo.map.severalSites')} onClose={() => setListedPins([])}>
          <ListGroup>
            {listedPins.map((pin) => (
              <ListRow key={pin.id} title={pin.name} onPress={() => openSite(pin)} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: 0, padding: 0, marginBottom: SPACING.sm, overflow: 'hidden' },
  positionButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, padding: 0 },
});

import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useMemo, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import type { Colors } from '../../../common/theme';
import type { MapBounds } from '../geo/mapBounds';
import { createMapboxStyle } from '../geo/mapbox';
import type { SitePin } from '../sites/listSitePins';

export interface MapViewHandle {
  fitBounds: (bounds: MapBounds) => void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  pins: readonly SitePin[];
  initialBounds: MapBounds;
  colors: Colors;
  isDark: boolean;
  /** Receives every pin under the finger. */
  onPinsPress: (siteIds: string[]) => void;
  onLoadError: () => void;
}

const CAMERA_PADDING = { top: 48, right: 48, bottom: 48, left: 48 };
const CAMERA_ANIMATION_MS = 600;

function createPinCollection(pins: readonly SitePin[]): GeoJSON.FeatureCollection {
  const features = pins.map(({ id, name, lat, lng }): GeoJSON.Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { siteId: id, name },
  }));
  return { type: 'FeatureCollection', features };
}

/** The pins are a map layer and not views, because a company can have thousands of sites. */
export function createMapView(mapboxToken: string): ComponentType<MapViewProps> {
  return function MapView({
    ref,
    pins,
    initialBounds,
    colors,
    isDark,
    onPinsPress,
    onLoadError,
  }: MapViewProps): ReactElement {
    const camera = useRef<CameraRef>(null);
    const mapStyle = useMemo(() => createMapboxStyle(mapboxToken, isDark), [isDark]);
    const pinGeoJson = useMemo(() => createPinCollection(pins), [pins]);
    useImperativeHandle(ref, () => ({
      fitBounds: (bounds) =>
        camera.current?.fitBounds(bounds, { padding: CAMERA_PADDING, duration: CAMERA_ANIMATION_MS }),
    }));

    return (
      <MapLibreMap
        mapStyle={mapStyle}
        logo={false}
        attribution={false}
        touchPitch={false}
        touchRotate={false}
        onDidFailLoadingMap={onLoadError}
        style={{ flex: 1 }}
      >
        <Camera ref={camera} initialViewState={{ bounds: initialBounds, padding: CAMERA_PADDING }} />
        <GeoJSONSource
          id="pins"
          data={pinGeoJson}
          onPress={({ nativeEvent }) =>
            onPinsPress(nativeEvent.features.map(({ properties }) => String(properties?.siteId)))
          }
        >
          <Layer
            id="pins"
            type="circle"
            paint={{
              'circle-radius': 10,
              'circle-color': colors.primary,
              'circle-stroke-width': 3,
              'circle-stroke-color': colors.surface,
            }}
          />
        </GeoJSONSource>
        {/* The names have their own source, so that the pins do not depend on the font download. */}
        <GeoJSONSource id="names" data={pinGeoJson}>
          <Layer
            id="names"
            type="symbol"
            layout={{
              'text-field': ['get', 'name'],
              'text-font': ['Open Sans Semibold', 'Arial Unicode MS Bold'],
              'text-size': 13,
              'text-anchor': 'top',
              'text-offset': [0, 1.1],
            }}
            paint={{ 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 2 }}
          />
        </GeoJSONSource>
      </MapLibreMap>
    );
  };
}

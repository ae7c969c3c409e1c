import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useSitePins } from '../../hooks/sites/useSitePins';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { SiteMap } from './SiteMap';

/** The site map, or the reason why it cannot be shown. */
export function SiteMapView({ onShowList }: { onShowList: () => void }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const query = useSitePins();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function renderUnavailable(reason: 'notConfigured' | 'offline' | 'failed'): ReactElement {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon="map-outline"
          title={t(`geo.map.${reason}.title`)}
          message={t(`geo.map.${reason}.message`)}
          action={{ label: t('geo.map.showList'), onPress: onShowList }}
        />
      </ScrollView>
    );
  }

  if (!MapView) {
    return renderUnavailable('notConfigured');
  }
  if (!isOnline || hasLoadFailed) {
    return renderUnavailable(isOnline ? 'failed' : 'offline');
  }
  return (
    <QueryContent query={query}>
      {(pins) => <SiteMap MapView={MapView} pins={pins} onLoadError={() => setHasLoadFailed(true)} />}
    </QueryContent>
  );
}

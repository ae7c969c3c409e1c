import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../common/records/site';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useDirections } from '../../hooks/sites/useDirections';
import { getCoordinates } from '../../services/geo/directions';
import { ListRow } from '../ui/ListRow';

/** Directions to the site's pin, or a link to the site form when it has none. */
export function SitePinRow({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useIsSeatActive();
  const directions = useDirections();
  const coordinates = getCoordinates(site);

  return coordinates ? (
    <ListRow
      icon="map-marker"
      title={t('sites.pin.directions')}
      description={directions.isError ? t('sites.directionsFailed') : undefined}
      onPress={() => directions.mutate(coordinates)}
    />
  ) : (
    <ListRow
      icon="map-marker-question-outline"
      title={t('sites.pin.notLocated')}
      description={canEdit ? t('sites.pin.locate') : undefined}
      onPress={canEdit ? () => navigation.navigate('SiteForm', { siteId: site.id }) : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../common/records/site';
import { useDirections } from '../../hooks/sites/useDirections';
import { getDestination } from '../../services/geo/directions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { StartReadingsButton } from './StartReadingsButton';

interface VisitActionsProps {
  site: Site;
  equipmentId: string | null;
}

/** Directions to the site, and Start readings. */
export function VisitActions({ site, equipmentId }: VisitActionsProps): ReactElement {
  const { t } = useTranslation();
  const directions = useDirections();
  const destination = getDestination(site);

  return (
    <>
      {directions.isError && <Banner tone="danger" message={t('sites.directionsFailed')} />}
      <Row align="stretch">
        {destination && (
          <Button
            variant="secondary"
            flex={2}
            label={t('sites.directions')}
            onPress={() => directions.mutate(destination)}
          />
        )}
        <StartReadingsButton flex={3} siteId={site.id} equipmentId={equipmentId} />
      </Row>
    </>
  );
}

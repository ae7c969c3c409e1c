import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { MAX_COIL_COUNT } from '../../../common/records/readingSet';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { Grid } from '../ui/Grid';
import { Section } from '../ui/Section';
import { CoilCard } from './CoilCard';

export function CoilGrid({ setup }: { setup: SystemSetup }): ReactElement {
  const { t } = useTranslation();
  const coilIndexes = useMeasurement(({ draft }) => draft?.coils.map(({ coilIndex }) => coilIndex) ?? []);

  return (
    <Section title={t('coils.coilCount', { count: coilIndexes.length, limit: MAX_COIL_COUNT })}>
      <Grid>
        {coilIndexes.map((coilIndex) => (
          <CoilCard key={coilIndex} setup={setup} coilIndex={coilIndex} />
        ))}
      </Grid>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftKind } from '../../services/measurement/measurementDraft';
import { WatchShareRow } from '../sharing/WatchShareRow';
import { Grid } from '../ui/Grid';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';

export function ToolsSection({ onStart }: { onStart: (kind: DraftKind) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('measure.tools')}>
      <Grid>
        <IconTile icon="view-grid-outline" label={t('coils.title')} onPress={() => onStart('multi_coil')} />
        <IconTile icon="speedometer-slow" label={t('vacuum.title')} onPress={() => onStart('vacuum')} />
      </Grid>
      <WatchShareRow />
    </Section>
  );
}

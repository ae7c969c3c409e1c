import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { meteringSchema, systemTypeSchema, type SystemType } from '../../../common/measurement/systemSetup';
import { HazardNotice } from '../pt/HazardNotice';
import { RefrigerantRow } from '../refrigerants/RefrigerantRow';
import { Grid } from '../ui/Grid';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ElevationRow } from './ElevationRow';
import type { SetupFieldProps } from './setupFieldProps';
import { TargetRow } from './TargetRow';

const SYSTEM_ICONS: Record<SystemType, IconName> = {
  comfort_cooling: 'snowflake',
  heat_pump_cooling: 'heat-pump-outline',
  heat_pump_heating: 'fire',
  refrigeration: 'fridge-industrial-outline',
};

export function SystemFields({ setup, onChange }: SetupFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('measure.setup.system')}>
        <Grid>
          {systemTypeSchema.options.map((systemType) => (
            <IconTile
              key={systemType}
              icon={SYSTEM_ICONS[systemType]}
              label={t(`terms.systemTypes.${systemType}`)}
              isSelected={systemType === setup.systemType}
              onPress={() => onChange({ systemType })}
            />
          ))}
        </Grid>
      </Section>
      <Section title={t('measure.setup.metering')}>
        <SegmentedControl
          options={meteringSchema.options}
          value={setup.metering}
          getLabel={(metering) => t(`terms.metering.${metering}`)}
          onChange={(metering) => onChange({ metering })}
        />
      </Section>
      <ListGroup>
        <RefrigerantRow
          refrigerantId={setup.refrigerantId}
          onChange={(refrigerantId) => onChange({ refrigerantId })}
        />
        <TargetRow setup={setup} onChange={onChange} />
        <ElevationRow elevationM={setup.elevationM} onChange={(elevationM) => onChange({ elevationM })} />
      </ListGroup>
      <HazardNotice setup={setup} />
    </>
  );
}

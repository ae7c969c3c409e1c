import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { formatMinutes } from '../../services/i18n/formatVacuum';
import {
  DECAY_DURATIONS_SECONDS,
  INITIAL_EVACUATION,
  THRESHOLD_LIMITS_MICRONS,
} from '../../services/vacuum/evacuation';
import { ListGroup } from '../ui/ListGroup';
import { NumberRow } from '../ui/NumberRow';
import { OptionRow } from '../ui/OptionRow';
import { Section } from '../ui/Section';

/** Hidden once a decay test has started, so that its criteria cannot change. */
export function EvacuationSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { updateEvacuation } = useServices().vacuumRecorder;
  const { evacuation } = useEvacuation();

  if (evacuation.decay) {
    return null;
  }
  return (
    <Section title={t('vacuum.settings')}>
      <ListGroup>
        {(['targetMicrons', 'limitMicrons'] as const).map((field) => (
          <NumberRow
            key={field}
            title={t(`vacuum.${field}`)}
            quantity="vacuum"
            limits={THRESHOLD_LIMITS_MICRONS}
            valueSI={evacuation[field]}
            onChange={(microns) => updateEvacuation({ [field]: microns ?? INITIAL_EVACUATION[field] })}
          />
        ))}
        <OptionRow
          title={t('vacuum.duration')}
          options={DECAY_DURATIONS_SECONDS}
          value={evacuation.durationSeconds}
          getLabel={(seconds) => formatMinutes(t, seconds)}
          onChange={(durationSeconds) => updateEvacuation({ durationSeconds })}
        />
      </ListGroup>
    </Section>
  );
}

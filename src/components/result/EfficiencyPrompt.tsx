import type { ReactElement } from 'react';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUpdateSavedSetup } from '../../hooks/equipment/useUpdateSavedSetup';
import { isEfficiencyClassNeeded } from '../../services/diagnosis/isEfficiencyClassNeeded';
import { EfficiencyClassRow } from '../setup/EfficiencyClassRow';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

/** Asks for the unit's efficiency class. It stays after a choice, so that the choice can be corrected. */
export function EfficiencyPrompt({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const update = useUpdateSavedSetup(readingSet.id);

  if (!isEfficiencyClassNeeded(readingSet) && update.isIdle) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <EfficiencyClassRow
          efficiencyClass={readingSet.efficiencyClass}
          onChange={(efficiencyClass) => update.mutate({ efficiencyClass })}
        />
      </ListGroup>
      {update.isError && <SaveErrorBanner onRetry={() => update.mutate(update.variables)} />}
    </>
  );
}

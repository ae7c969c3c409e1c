import type { ReactElement } from 'react';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUpdateSavedSetup } from '../../hooks/equipment/useUpdateSavedSetup';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { findRequiredEdit } from '../../services/grading/findRequiredEdit';
import { TargetRow } from '../setup/TargetRow';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

/** Asks for the unit's own target. It stays after an entry, so that a mistyped target can be corrected. */
export function TargetPrompt({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const canEdit = useCanEditReadingSet(readingSet);
  const revision = useUpdateSavedSetup(readingSet.id);
  const isTargetRequired = findRequiredEdit(readingSet.evaluation) === 'enterTarget';

  if (!canEdit || (!isTargetRequired && revision.isIdle)) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <TargetRow setup={readingSet} onChange={revision.mutate} />
      </ListGroup>
      {revision.isError && <SaveErrorBanner onRetry={() => revision.mutate(revision.variables)} />}
    </>
  );
}

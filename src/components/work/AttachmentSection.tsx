import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useUpdateSavedSetup } from '../../hooks/equipment/useUpdateSavedSetup';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { canBeHealthy } from '../../services/equipment/healthySets';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { HealthySwitch } from '../equipment/HealthySwitch';
import { SetupMismatchBanner } from '../equipment/SetupMismatchBanner';
import { SiteRow } from '../sites/SiteRow';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Section } from '../ui/Section';

/** The site and unit of a saved set, and its healthy mark. Hidden for the signed-out account. */
export function AttachmentSection({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const { companyId } = useAccount();
  const canEdit = useCanEditReadingSet(readingSet);
  const update = useUpdateSavedSetup(readingSet.id);

  if (companyId === null) {
    return null;
  }
  return (
    <Section title={t('work.attachment')}>
      <ListGroup>
        <SiteRow
          siteId={readingSet.siteId}
          onChange={canEdit ? (siteId) => update.mutate({ siteId, equipmentId: null }) : undefined}
        />
        {readingSet.siteId && (
          <EquipmentRow
            siteId={readingSet.siteId}
            equipmentId={readingSet.equipmentId}
            noEquipmentLabel={t('work.none')}
            onChange={canEdit ? (equipmentId) => update.mutate({ equipmentId }) : undefined}
          />
        )}
      </ListGroup>
      {update.isError && <SaveErrorBanner />}
      {canEdit && readingSet.equipmentId && (
        <>
          <SetupMismatchBanner setup={readingSet} onCorrect={update.mutate} />
          {canBeHealthy(readingSet) && <HealthySwitch readingSet={readingSet} />}
        </>
      )}
    </Section>
  );
}

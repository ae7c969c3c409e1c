import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JobValues, ValidJobValues } from '../../services/schedule/jobForm';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { SiteRow } from '../sites/SiteRow';
import { ListGroup } from '../ui/ListGroup';

export function JobSiteFields({
  control,
}: {
  control: Control<JobValues, unknown, ValidJobValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: siteId, fieldState: siteState } = useController({ control, name: 'siteId' });
  const { field: equipmentId } = useController({ control, name: 'equipmentId' });

  function changeSite(selectedId: string | null): void {
    siteId.onChange(selectedId);
    equipmentId.onChange(null);
  }

  return (
    <ListGroup>
      <SiteRow
        siteId={siteId.value}
        isRequired
        errorMessage={siteState.invalid ? t('schedule.form.siteError') : undefined}
        onChange={changeSite}
      />
      {siteId.value && (
        <EquipmentRow
          siteId={siteId.value}
          equipmentId={equipmentId.value}
          noEquipmentLabel={t('schedule.form.anyUnit')}
          onChange={equipmentId.onChange}
        />
      )}
    </ListGroup>
  );
}

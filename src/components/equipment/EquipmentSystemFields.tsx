import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { meteringSchema, TARGET_LIMITS_K } from '../../../common/measurement/systemSetup';
import { equipmentKindSchema } from '../../../common/records/equipment';
import type { EquipmentValues } from '../../services/equipment/equipmentForm';
import { listTargetFields } from '../../services/equipment/equipmentSetup';
import { RefrigerantRow } from '../refrigerants/RefrigerantRow';
import { EfficiencyClassRow } from '../setup/EfficiencyClassRow';
import { ListGroup } from '../ui/ListGroup';
import { NumberRow } from '../ui/NumberRow';
import { OptionRow } from '../ui/OptionRow';

/** The fields of the equipment form that grading depends on. */
export function EquipmentSystemFields({ control }: { control: Control<EquipmentValues> }): ReactElement {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind' }).field;
  const refrigerantId = useController({ control, name: 'refrigerantId' }).field;
  const metering = useController({ control, name: 'metering' }).field;
  const efficiencyClass = useController({ control, name: 'efficiencyClass' }).field;

  return (
    <ListGroup>
      <OptionRow
        title={t('equipment.fields.kind')}
        options={equipmentKindSchema.options}
        value={kind.value}
        getLabel={(option) => t(`equipment.kinds.${option}`)}
        onChange={kind.onChange}
      />
      <RefrigerantRow refrigerantId={refrigerantId.value} onChange={refrigerantId.onChange} />
      <OptionRow
        title={t('measure.setup.metering')}
        options={meteringSchema.options}
        value={metering.value}
        getLabel={(option) => t(`terms.metering.${option}`)}
        onChange={metering.onChange}
      />
      {listTargetFields({ kind: kind.value, metering: metering.value }).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <NumberRow
              title={t(`equipment.fields.${name}`)}
              emptyText={t('measure.setup.notSet')}
              quantity="temperature_difference"
              limits={TARGET_LIMITS_K}
              valueSI={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {kind.value !== 'refrigeration' && (
        <EfficiencyClassRow efficiencyClass={efficiencyClass.value} onChange={efficiencyClass.onChange} />
      )}
    </ListGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COIL_COUNT } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAddCoil } from '../../hooks/measurement/useAddCoil';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useSaveDraft } from '../../hooks/measurement/useSaveDraft';
import { listMeasuredCoilIndexes } from '../../services/measurement/coils';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

export function MultiCoilFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addNextCoil, isRefused } = useAddCoil();
  const coilIndexes = useMeasurement(({ draft }) => (draft ? listMeasuredCoilIndexes(draft) : []));
  const save = useSaveDraft((readingSets) =>
    navigation.navigate('CoilResults', { readingSetIds: readingSets.map(({ id }) => id) }),
  );

  return (
    <>
      {isRefused && <Banner tone="warning" message={t('coils.limitReached', { limit: MAX_COIL_COUNT })} />}
      {save.isError && <SaveErrorBanner />}
      <Row align="stretch">
        <Button flex={2} variant="secondary" label={t('coils.add')} onPress={addNextCoil} />
        <Button
          flex={3}
          label={t('coils.save', { count: coilIndexes.length })}
          isDisabled={coilIndexes.length === 0}
          onPress={() => save.mutate(coilIndexes)}
        />
      </Row>
    </>
  );
}

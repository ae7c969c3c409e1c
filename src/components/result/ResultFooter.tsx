import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function ResultFooter({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { readingSetId: readingSet.id };

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        flex={3}
        label={t('history.notes.title')}
        onPress={() => navigation.navigate('Notes', params)}
      />
      {readingSet.systemType !== 'refrigeration' && !readingSet.vacuumTest && (
        <Button
          flex={5}
          label={t(readingSet.chosenFault ? 'result.chosenFault.change' : 'result.chosenFault.record')}
          onPress={() => navigation.navigate('ChosenFault', params)}
        />
      )}
    </Row>
  );
}

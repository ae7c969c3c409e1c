import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ReadingSetSummary } from './ReadingSetSummary';

export function ResultSummaryCard({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate('Result', { readingSetId: readingSet.id }, { pop: true })}>
      <ReadingSetSummary
        title={t('history.detail.result')}
        readingSet={readingSet}
        accessory={<Icon name="chevron-right" size={22} />}
      />
    </Card>
  );
}

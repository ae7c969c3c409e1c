import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function CorrectSetupRow({ readingSetId }: { readingSetId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="tune-variant"
        title={t('history.detail.correctSetup')}
        titleColor="primary"
        description={t('history.detail.correctSetupHint')}
        onPress={() => navigation.navigate('SavedSetup', { readingSetId })}
      />
    </ListGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function WatchShareRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="access-point"
        title={t('sharing.watch')}
        onPress={() => navigation.navigate('ShareCode')}
      />
    </ListGroup>
  );
}

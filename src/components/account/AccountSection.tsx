import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCrew } from '../../hooks/useCrew';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();

  return (
    <Section title={t('account.title')}>
      <ListGroup>
        {crew ? (
          <ListRow icon="account-circle-outline" title={crew.member.name} description={crew.member.email} />
        ) : (
          <ListRow
            icon="account-circle-outline"
            title={t('account.signedOut.title')}
            description={t('account.signedOut.description')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </ListGroup>
      <SyncPausedBanner />
    </Section>
  );
}

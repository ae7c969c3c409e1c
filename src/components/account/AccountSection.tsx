import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurrentMember } from '../../../common/api/auth';
import { useCrew } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();

  return (
    <Section title={t('account.title')}>
      <SyncPausedBanner />
      <ListGroup>
        {crew ? (
          <MemberRows member={crew.member} />
        ) : (
          <ListRow
            icon="account-circle-outline"
            title={t('account.signedOut.title')}
            description={t('account.signedOut.description')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function MemberRows({ member }: { member: CurrentMember }): ReactElement {
  const { t } = useTranslation();
  const seatBadge = member.seatActive ? (
    <Badge tone="success" label={t('account.seat.active')} />
  ) : (
    <Badge tone="warning" label={t('account.seat.inactive')} />
  );

  return (
    <>
      <ListRow icon="account-circle-outline" title={member.name} description={member.email} />
      <ListRow icon="domain" title={member.companyName} description={t(`account.roles.${member.role}`)} />
      <ListRow icon="card-account-details-outline" title={t('account.seat.title')} accessory={seatBadge} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SiteList } from '../sites/SiteList';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      title={t('common.tabs.work')}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('sites.add')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      }
    >
      <SiteList onSelect={({ id }) => navigation.navigate('SiteForm', { siteId: id })} />
    </Screen>
  );
}

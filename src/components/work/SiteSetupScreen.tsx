import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useDraftActions } from '../../hooks/measurement/useDraftActions';
import { useSetupForm } from '../../hooks/measurement/useSetupForm';
import { useRecordName } from '../../hooks/records/useRecordName';
import { OptionalSetupFields } from '../setup/OptionalSetupFields';
import { SystemFields } from '../setup/SystemFields';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

/** The setup for a unit that the site does not list. */
export function SiteSetupScreen({ route }: RouteProps<'SiteSetup'>): ReactElement {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const navigation = useAppNavigation();
  const siteName = useRecordName('site', siteId);
  const { setup, changeSetup } = useSetupForm();
  const { startDraft } = useDraftActions();

  return (
    <Screen
      title={t('measure.setup.title')}
      subtitle={siteName}
      footer={
        <Button
          label={t('measure.start')}
          onPress={() => startDraft({ ...setup, siteId }, 'single_coil', () => navigation.goBack())}
        />
      }
    >
      <SystemFields setup={setup} onChange={changeSetup} />
      <OptionalSetupFields setup={setup} onChange={changeSetup} />
    </Screen>
  );
}

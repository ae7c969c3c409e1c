import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeLookupSchema, type CodeLookup } from '../../../common/api/shares';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { formatCodeLookupError } from '../../services/i18n/formatSharing';
import { exchangeShareCode } from '../../services/sharing/shareRequests';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ShareScanner } from './ShareScanner';

export function ShareCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const navigation = useAppNavigation();
  const scanner = useDisclosure();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeLookupSchema),
    defaultValues: { code: '' },
  });
  const lookup = useExclusiveMutation(
    (values: CodeLookup) => exchangeShareCode(publicApi, values),
    ({ token }) => openViewer(token),
  );
  const submitForm = handleSubmit((values) => lookup.mutate(values), lookup.reset);

  function openViewer(token: string): void {
    scanner.close();
    navigation.navigate('ShareViewer', { token });
  }

  return (
    <Screen
      title={t('sharing.viewer.form.title')}
      footer={
        <Button
          label={t('sharing.viewer.form.submit')}
          isBusy={lookup.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column gap="md">
        <Text color="textSecondary">{t('sharing.viewer.form.introduction')}</Text>
        <FormTextField
          control={control}
          name="code"
          label={t('sharing.viewer.form.label')}
          errorMessage={t('sharing.viewer.codeErrors.invalid_request')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm()}
          isCode
        />
        {lookup.isError && <Banner tone="danger" message={formatCodeLookupError(t, lookup.error)} />}
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('sharing.scanner.title')}
          onPress={scanner.open}
        />
      </Column>
      {scanner.isOpen && <ShareScanner onToken={openViewer} onClose={scanner.close} />}
    </Screen>
  );
}

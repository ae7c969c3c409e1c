import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '../../../common/api/auth';
import { useCrew } from '../../hooks/account/useCrew';
import { useRequestSignInCode } from '../../hooks/account/useSignIn';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { AccountErrorBanner } from './AccountErrorBanner';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: crew?.member.email ?? '' },
  });
  const submitForm = handleSubmit((request) =>
    requestCode.mutate(request, { onSuccess: () => navigation.navigate('SignInCode', request) }),
  );

  return (
    <Screen
      title={t('account.email.title')}
      footer={
        <Button
          label={t('account.email.submit')}
          isBusy={requestCode.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column gap="md">
        <Text color="textSecondary">{t('account.email.introduction')}</Text>
        <FormTextField
          control={control}
          name="email"
          label={t('account.email.label')}
          errorMessage={t('account.email.invalid')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => void submitForm()}
        />
        <AccountErrorBanner error={requestCode.error} />
        <StatusLine icon="lock-outline" text={t('account.email.hint')} />
      </Column>
    </Screen>
  );
}

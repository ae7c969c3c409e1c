import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifyRequestSchema,
} from '../../../common/api/auth';
import { useRequestSignInCode, useSignIn } from '../../hooks/account/useSignIn';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { AccountErrorBanner } from './AccountErrorBanner';

const CODE_RULES = { length: SIGN_IN_CODE_LENGTH, minutes: SIGN_IN_CODE_LIFETIME_MINUTES };

export function SignInCodeScreen({ route }: RouteProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });

  const submitForm = handleSubmit((request) => {
    requestCode.reset();
    signIn.mutate(request);
  });

  function resendCode(): void {
    signIn.reset();
    requestCode.mutate({ email }, { onSuccess: () => reset() });
  }

  return (
    <Screen
      title={t('account.code.title')}
      footer={
        <Button
          label={t('account.code.submit')}
          isBusy={signIn.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column gap="md">
        <Text color="textSecondary">{t('account.code.introduction', { email, ...CODE_RULES })}</Text>
        <FormTextField
          control={control}
          name="code"
          label={t('account.code.label')}
          errorMessage={t('account.code.invalid', CODE_RULES)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => void submitForm()}
          isCode
        />
        <AccountErrorBanner error={signIn.error ?? requestCode.error} />
        {requestCode.isSuccess && <Banner tone="success" message={t('account.code.resent')} />}
        <Text size="caption" color="textSecondary">
          {t('account.code.hint')}
        </Text>
      </Column>
      <Button
        variant="text"
        label={t('account.code.resend')}
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}

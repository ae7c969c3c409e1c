import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import { draftChannelSchema } from '../../services/reports/reportDrafts';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusLine } from '../ui/StatusLine';
import type { ReportFieldProps } from './reportFieldProps';

/** Without an active seat, PDF is the only channel. */
export function DeliveryFields({ control }: ReportFieldProps): ReactElement {
  const { t } = useTranslation();
  const member = useCrew()?.member;
  const { field } = useController({ control, name: 'channel' });

  if (!member?.seatActive) {
    return <StatusLine icon="file-pdf-box" text={t('reports.composer.pdfOnly')} />;
  }
  return (
    <Section title={t('reports.composer.sendAs')}>
      <SegmentedControl
        options={draftChannelSchema.options}
        value={field.value}
        getLabel={(channel) => t(`reports.composer.channels.${channel}`)}
        onChange={field.onChange}
      />
      {field.value === 'email' && (
        <FormTextField
          control={control}
          name="recipient"
          label={t('reports.composer.recipient')}
          errorMessage={t('reports.composer.invalidRecipient')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <StatusLine text={t(`reports.composer.channelHints.${field.value}`, { email: member.email })} />
    </Section>
  );
}

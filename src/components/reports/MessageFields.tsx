import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_REPORT_TEXT_LENGTH } from '../../../common/reports/composition';
import { SPACING } from '../../../common/theme';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';
import { StatusLine } from '../ui/StatusLine';
import type { ReportFieldProps } from './reportFieldProps';

export function MessageFields({ control }: ReportFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = { control, maxLength: MAX_REPORT_TEXT_LENGTH, multiline: true, style: styles.input };

  return (
    <Column gap="sm" style={styles.fields}>
      <FormTextField
        name="composition.message"
        label={t('reports.composer.message')}
        placeholder={t('common.optional')}
        {...fieldProps}
      />
      <FormTextField
        name="composition.recommendation"
        label={t('reports.composer.recommendation')}
        placeholder={t('reports.composer.recommendationPlaceholder')}
        {...fieldProps}
      />
      <StatusLine icon="eye-off-outline" text={t('reports.composer.privacyHint')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: SPACING.xs },
  input: { minHeight: 76 },
});

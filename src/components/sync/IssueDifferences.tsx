import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useRecord } from '../../hooks/records/useRecord';
import { compareIssue, type FieldComparison } from '../../services/i18n/formatSyncIssue';
import { joinParts } from '../../services/i18n/joinParts';
import type { SyncIssue } from '../../services/sync/syncIssues';
import { Column } from '../ui/Column';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';

/** The issue's edit beside the company's version. */
export function IssueDifferences({ issue }: { issue: SyncIssue }): ReactElement | null {
  const { t } = useTranslation();
  const { data: current } = useRecord(issue.entity, issue.recordId);
  if (current === undefined) {
    return null;
  }
  const { fields, otherDifferences } = compareIssue(t, issue, current);

  return (
    <>
      {fields.map((field) => (
        <FieldValues key={field.label} {...field} />
      ))}
      {otherDifferences ? (
        <StatusLine text={t('sync.issues.otherDifferences', { fields: otherDifferences })} />
      ) : null}
    </>
  );
}

function FieldValues({ label, ownValue, otherValue }: FieldComparison): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasOtherValue = otherValue !== undefined;

  return (
    <Column gap="sm" style={[styles.field, { backgroundColor: colors.background }]}>
      {hasOtherValue && (
        <Column>
          <StatusLine text={joinParts([label, t('sync.issues.theirs')])} />
          <Text selectable>{otherValue}</Text>
        </Column>
      )}
      <Column>
        <StatusLine text={joinParts([label, hasOtherValue && t('sync.issues.mine')])} />
        <Text selectable>{ownValue}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACING.sm, borderRadius: SPACING.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useResolveIssue } from '../../hooks/sync/useSyncIssues';
import { formatDateTime } from '../../services/i18n/formatDates';
import { formatIssueActions, formatRecordTitle } from '../../services/i18n/formatSyncIssue';
import { joinParts } from '../../services/i18n/joinParts';
import type { SyncIssue } from '../../services/sync/syncIssues';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { IssueDifferences } from './IssueDifferences';

export function SyncIssueCard({ issue }: { issue: SyncIssue }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const resolve = useResolveIssue(issue);
  const { entity, reason, payload, isReverted } = issue;
  const { retryLabel, discardLabel } = formatIssueActions(t, issue);

  function confirmDiscard(): void {
    const confirmation = {
      title: t(reason === 'overwrite' ? 'sync.issues.discardTheirsTitle' : 'sync.issues.discardTitle'),
      message: t(isReverted ? 'sync.issues.discardEditMessage' : 'sync.issues.discardRecordMessage'),
      confirmLabel: discardLabel,
    };
    confirm(confirmation, () => resolve.mutate('discard'));
  }

  return (
    <Card>
      <Column>
        <Text role="heading" size="subtitle" weight="semibold">
          {formatRecordTitle(t, payload)}
        </Text>
        <StatusLine
          text={joinParts([t(`sync.issues.entities.${entity}`), formatDateTime(payload.updatedAt)])}
        />
      </Column>
      <Text>{t(`sync.issues.reasons.${reason}`)}</Text>
      <IssueDifferences issue={issue} />
      {resolve.isError && <SaveErrorBanner />}
      <Row align="stretch">
        <Button flex={1} variant="secondary" label={discardLabel} onPress={confirmDiscard} />
        <Button flex={1} variant="secondary" label={retryLabel} onPress={() => resolve.mutate('retry')} />
      </Row>
    </Card>
  );
}

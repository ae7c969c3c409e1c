import type { Tone } from '../../../common/theme';
import type { ReportStatus } from '../../services/reports/reportEntries';
import type { IconName } from '../ui/Icon';

export const REPORT_STATUS_STYLES: Record<ReportStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'primary', icon: 'pencil-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  queued: { tone: 'primary', icon: 'email-fast-outline' },
  sent: { tone: 'success', icon: 'email-check-outline' },
  failed: { tone: 'danger', icon: 'email-alert-outline' },
  shared: { tone: 'success', icon: 'link-variant' },
  revoked: { tone: 'neutral', icon: 'link-variant-off' },
};

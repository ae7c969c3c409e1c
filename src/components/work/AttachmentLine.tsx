import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useRecordName } from '../../hooks/records/useRecordName';
import { joinParts } from '../../services/i18n/joinParts';
import { StatusLine } from '../ui/StatusLine';

interface AttachmentLineProps extends Partial<Pick<ReadingSet, 'siteId' | 'isHealthy'>> {
  equipmentId: string | null;
}

/** Names a measurement's site and unit. It renders nothing for an unattached measurement. */
export function AttachmentLine({
  siteId = null,
  equipmentId,
  isHealthy,
}: AttachmentLineProps): ReactElement | null {
  const { t } = useTranslation();
  const siteName = useRecordName('site', siteId);
  const equipmentName = useRecordName('equipment', equipmentId);
  const text = joinParts([siteName, equipmentName, isHealthy && t('equipment.healthy.marked')]);

  return siteId || equipmentId ? <StatusLine icon="hvac" text={text} /> : null;
}

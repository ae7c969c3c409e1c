import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../common/theme';
import type { LinkState } from '../../services/probes/probeLink';
import { Badge } from '../ui/Badge';

const LINK_STATE_TONES: Record<LinkState, Tone> = {
  idle: 'neutral',
  scanning: 'neutral',
  connecting: 'primary',
  live: 'success',
  retrying: 'warning',
  lost: 'danger',
};

export function LinkStateBadge({ linkState }: { linkState: LinkState }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`probes.linkStates.${linkState}`)} tone={LINK_STATE_TONES[linkState]} />;
}

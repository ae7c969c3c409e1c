import type { Sample } from '../../../common/measurement/reading';
import type { StatusLineProps } from '../ui/StatusLine';

export function getProvenanceIcon({
  source,
  validated,
  isStale,
}: Sample): Pick<StatusLineProps, 'icon' | 'iconColor'> {
  if (source === 'manual') {
    return { icon: 'pencil-outline' };
  }
  if (isStale) {
    return { icon: 'alert', iconColor: 'warning' };
  }
  return validated ? { icon: 'check-decagram', iconColor: 'success' } : { icon: 'bluetooth' };
}

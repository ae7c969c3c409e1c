import type { Tone } from '../../../common/theme';
import type { UploadState } from '../../services/photos/listPhotos';
import type { IconName } from '../ui/Icon';

export const UPLOAD_STATE_STYLES: Record<UploadState, { icon: IconName; tone: Tone }> = {
  local: { icon: 'cellphone', tone: 'neutral' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { icon: 'cloud-check-outline', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

import { canDeletePhoto, type Photo } from '../../../common/records/photo';
import { useCrew } from '../account/useCrew';

interface PhotoPermissions {
  canAdd: boolean;
  canDelete: (photo: Photo) => boolean;
}

/** A company's photos are read-only without an active seat. The signed-out account has no restriction. */
export function usePhotoPermissions(): PhotoPermissions {
  const member = useCrew()?.member;

  return {
    canAdd: !member || member.seatActive,
    canDelete: (photo) => !member || (member.seatActive && canDeletePhoto(member, photo)),
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PhotoVariant } from '../../../common/api/photos';
import { useAccount } from '../../contexts/AccountContext';
import { listPhotos, type ListedPhoto, type PhotoFilter } from '../../services/photos/listPhotos';
import { loadPhotoUri, type PhotoSource } from '../../services/photos/photoFiles';
import { useCrew } from '../account/useCrew';

/** A thumbnail has no room for a retry button. */
const THUMBNAIL_RETRY_INTERVAL_MS = 10_000;

export function usePhotos(filter: PhotoFilter): UseQueryResult<ListedPhoto[]> {
  const { database } = useAccount();

  // A site's photos change when a reading set is attached to it.
  return useQuery({
    queryKey: ['photo', 'reading_set', filter],
    queryFn: () => listPhotos(database, filter),
  });
}

export function usePhotoSource(): PhotoSource {
  return { files: useAccount().photos.files, api: useCrew()?.api };
}

/** The URI of a photo's local file. A teammate's photo is downloaded once. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): UseQueryResult<string> {
  const source = usePhotoSource();

  return useQuery({
    queryKey: ['photoUri', photoId, variant],
    queryFn: () => loadPhotoUri(source, photoId, variant),
    refetchInterval: ({ state }) =>
      variant === 'thumbnail' && state.status === 'error' && THUMBNAIL_RETRY_INTERVAL_MS,
  });
}

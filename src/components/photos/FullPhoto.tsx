import { useState, type ReactElement } from 'react';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '../../hooks/photos/usePhotos';
import { Icon } from '../ui/Icon';
import { LoadingState } from '../ui/LoadingState';
import { LocalImage } from './LocalImage';

interface FullPhotoProps {
  photoId: string;
  frameSize: { width: number; height: number };
}

/** Shows the thumbnail until the full image is on the phone. Its own size limits panning while zoomed in. */
export function FullPhoto({ photoId, frameSize }: FullPhotoProps): ReactElement {
  const fullImage = usePhotoUri(photoId, 'full');
  const thumbnail = usePhotoUri(photoId, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState<number>();
  const uri = fullImage.data ?? thumbnail.data;

  if (!uri) {
    return fullImage.isError ? <Icon name="image-off-outline" size={48} /> : <LoadingState />;
  }
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, frameSize) : frameSize;
  return (
    <LocalImage
      testID="full-photo"
      source={uri}
      contentFit="contain"
      allowDownscaling={false}
      style={{ width, height }}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

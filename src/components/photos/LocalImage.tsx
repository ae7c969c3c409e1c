import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** Bypasses expo-image's disk cache, whose copy would outlive a deleted photo or an erased account. */
export function LocalImage(props: ImageProps): ReactElement {
  return <Image cachePolicy="memory" {...props} />;
}

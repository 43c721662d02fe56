import { Image, type ImageProps } from 'expo-image';

/** A decorative bundled image. */
export function Picture(imageProps: ImageProps) {
  return <Image aria-hidden alt="" cachePolicy="memory" {...imageProps} />;
}

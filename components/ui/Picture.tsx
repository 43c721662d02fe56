import { Image, type ImageProps } from 'expo-image';

/** An image that screen readers skip: the control or text beside it carries the label. */
export function Picture(imageProps: ImageProps) {
  return <Image aria-hidden alt="" cachePolicy="memory" {...imageProps} />;
}

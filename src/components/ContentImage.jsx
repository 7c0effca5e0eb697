import { Image } from 'react-native';
import { useApp } from '../context/AppContext';

/** A decorative 4:3 picture from the content. `size` is 'card', or 'thumbnail' up to 120 points. */
export function ContentImage({ imageKey, size = 'card', style, ...imageProps }) {
  const { content } = useApp();
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri: content.getImageUri(imageKey, size) }}
      fadeDuration={0}
      style={{ width: '100%', aspectRatio: 4 / 3, ...style }}
      {...imageProps}
    />
  );
}

import { Image, type ImageProps } from 'expo-image';

import { useImageSource } from '@/hooks/useImageSource';
import { useTheme } from '@/providers/ThemeProvider';

const FADE_IN_MS = 150;

interface RemoteImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A server-relative URL or a local file URI. */
  url: string;
  size?: 'card' | 'full';
  /** Omitted for a decorative image. */
  label?: string;
}

export function RemoteImage({
  url,
  size = 'card',
  label = '',
  contentFit = 'cover',
  style,
}: RemoteImageProps) {
  const { colors } = useTheme();
  const source = useImageSource(url, size);
  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      transition={FADE_IN_MS}
      style={[contentFit === 'cover' && { backgroundColor: colors.skeleton }, style]}
    />
  );
}

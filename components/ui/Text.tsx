import { createContext, use, type PropsWithChildren } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  titleFontScaleLimits,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/providers/ThemeProvider';

export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the font scale of every `Text` inside a pinned bar or a container of fixed size. */
export function CompactText({ children }: PropsWithChildren) {
  return <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const containerLimit = use(FontScaleLimitContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(containerLimit, titleFontScaleLimits[variant] ?? Infinity)}
      // React Native does not shrink by default, so long text would overflow its row.
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/radius';
import { useWindowSize } from '@/hooks/useWindowSize';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Row } from './Layout';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface ThumbnailRowProps extends PropsWithChildren {
  imageUrl: string | null | undefined;
  title: string;
  subtitle?: string;
  size?: 'regular' | 'small';
  right?: ReactNode;
}

export function ThumbnailRow({
  imageUrl,
  title,
  subtitle,
  size = 'regular',
  right,
  children,
}: ThumbnailRowProps) {
  const styles = useStyles();
  const { isNarrow } = useWindowSize();
  return (
    <Row gap="md">
      <View
        style={[styles.thumbnail, styles[size], isNarrow && size === 'regular' && styles.narrow]}
      >
        {imageUrl ? (
          <RemoteImage url={imageUrl} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-outline" size={26} color="textSecondary" />
        )}
      </View>
      <View style={styles.details}>
        <Text variant="cardTitle" numberOfLines={size === 'small' ? 1 : 3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {right}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralFill,
  },
  regular: { width: 88, height: 72, borderRadius: radius.photo },
  narrow: { width: 64, height: 64 },
  small: { width: 56, height: 48, borderRadius: radius.field },
  details: { flex: 1, gap: 2 },
}));

import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/radius';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { getInitials } from '@/utils/text';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  hasRing?: boolean;
}

export function Avatar({ name, url, size = 44, hasRing }: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, hasRing && styles.ring, { width: size, height: size }]}
    >
      {url ? (
        <RemoteImage url={url} size="card" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="cardTitle"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.avatar,
  },
  ring: { borderWidth: 2, borderColor: colors.accent },
}));

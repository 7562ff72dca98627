import { View } from 'react-native';

import { radius } from '@/constants/radius';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';

export function IconCircle({ icon, size = 44 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="accentIcon" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
}));

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const PHOTO_ASPECT_RATIO = 4 / 3;

interface PhotoTileProps {
  url: string;
  label: string;
  status?: 'uploading' | 'failed' | 'uploaded';
  progress?: number;
  badge?: string;
  onPress?: () => void;
  onRetry?: () => void;
  onRemove?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({
  url,
  label,
  status = 'uploaded',
  progress = 0,
  badge,
  onPress,
  onRetry,
  onRemove,
  style,
}: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <RemoteImage url={url} label={onPress ? undefined : label} style={StyleSheet.absoluteFill} />
      {onPress && (
        <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
      {status === 'uploading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ProgressBar progress={progress} label={commonStrings.uploading(label)} />
        </View>
      )}
      {status === 'failed' && (
        <Touchable
          aria-label={commonStrings.retryUpload(label)}
          onPress={onRetry}
          style={[StyleSheet.absoluteFill, styles.overlay, styles.failed]}
        >
          <Icon name="refresh" size={28} color="onHeader" />
          <Text variant="smallStrong" color="onHeader" align="center">
            {commonStrings.uploadFailed}
          </Text>
          <Text variant="caption" color="onHeader" align="center">
            {commonStrings.tapToRetry}
          </Text>
        </Touchable>
      )}
      {badge !== undefined && status !== 'failed' && (
        <View style={styles.badge}>
          <Badge label={badge} tone="accent" />
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={commonStrings.removePhoto(label)}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={18} color="onHeader" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { aspectRatio: PHOTO_ASPECT_RATIO, overflow: 'hidden', borderRadius: radius.photo },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.overlay,
  },
  failed: { padding: spacing.xs, opacity: 0.88, backgroundColor: colors.header },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
  removeTarget: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignSelf: 'flex-end',
    padding: spacing.sm,
  },
  removeCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.overlay,
  },
}));

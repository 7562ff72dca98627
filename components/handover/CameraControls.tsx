import { View } from 'react-native';

import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import type { TouchableProps } from '@/components/ui/Touchable';
import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { cameraStrings } from '@/constants/strings/handovers';
import { createThemedStyles } from '@/providers/ThemeProvider';

const SHUTTER_SIZE = 72;

interface CameraControlsProps {
  isCapturing: boolean;
  onCapture: () => void;
  onSkip?: () => void;
  overlay?: { isVisible: boolean; onToggle: () => void };
}

export function CameraControls({ isCapturing, onCapture, onSkip, overlay }: CameraControlsProps) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.side}>
        {overlay && (
          <SideControl
            role="switch"
            aria-checked={overlay.isVisible}
            aria-label={cameraStrings.overlayLabel}
            icon={overlay.isVisible ? 'layers-outline' : 'layers-off-outline'}
            label={cameraStrings.overlay}
            onPress={overlay.onToggle}
          />
        )}
      </View>
      <Touchable
        aria-label={cameraStrings.takePhoto}
        disabled={isCapturing}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={[styles.shutterCenter, isCapturing && styles.capturing]} />
      </Touchable>
      <View style={styles.side}>
        {onSkip && (
          <SideControl
            aria-label={cameraStrings.skip}
            icon="skip-next-outline"
            label={cameraStrings.skip}
            disabled={isCapturing}
            onPress={onSkip}
          />
        )}
      </View>
    </Row>
  );
}

function SideControl({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconName; label: string }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.sideControl}>
      <Icon name={icon} size={24} color="onHeader" />
      <Text variant="captionStrong" color="onHeader">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  side: { flex: 1, alignItems: 'center' },
  sideControl: { minWidth: SHUTTER_SIZE, minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderColor: colors.onHeader,
    borderRadius: radius.full,
  },
  shutterCenter: { flex: 1, borderRadius: radius.full, backgroundColor: colors.accent },
  capturing: { opacity: 0.4 },
}));

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader, Badge, Column, CompactText, Notice, RemoteImage, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { angleStrings, cameraStrings } from '@/constants/strings/handovers';
import type { HandoverCameraState } from '@/hooks/handover/useHandoverCamera';
import type { HandoverPhotos, PhotoSubject } from '@/hooks/handover/useHandoverPhotos';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { HandoverPhotoPair, PhotoAngle } from '@/services/api/generated';
import type { CameraPreviewHandle } from '@/services/device/types';

import { AngleStrip } from './AngleStrip';
import { CameraControls } from './CameraControls';

const DAMAGE_STRINGS = { label: cameraStrings.damageTitle, hint: cameraStrings.damageHint };

interface HandoverCameraProps {
  subject: PhotoSubject;
  camera: HandoverCameraState;
  angles: PhotoAngle[];
  photos: HandoverPhotos;
  /** At check-out, the viewfinder overlays the first check-in photo of the same angle. */
  overlayPairs: HandoverPhotoPair[];
}

export function HandoverCamera({
  subject,
  camera,
  angles,
  photos,
  overlayPairs,
}: HandoverCameraProps) {
  const styles = useStyles();
  const { Preview } = useDeviceServices().camera;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);

  const { label, hint } = subject === 'damage' ? DAMAGE_STRINGS : angleStrings[subject];
  const guidedAngle = angles.find((angle) => angle === subject);
  const overlayUrl = overlayPairs.find((pair) => pair.angle === guidedAngle)?.checkIn[0]?.url;
  const overlay = {
    isVisible: isOverlayVisible,
    onToggle: () => setIsOverlayVisible(!isOverlayVisible),
  };

  async function capturePhoto() {
    if (!previewRef.current) return;
    setStatus('capturing');
    void impactAsync(ImpactFeedbackStyle.Light);
    try {
      camera.savePhoto(await previewRef.current.takePhoto());
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Modal
      aria-label={cameraStrings.title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={camera.close}
    >
      <BackHeader
        title={label}
        onBack={camera.close}
        action={{ label: commonStrings.done, onPress: camera.close }}
      />
      <CompactText>
        <Column fill gap="lg" style={[styles.body, { paddingBottom }]}>
          <Text
            aria-live="polite"
            variant="small"
            color="onHeaderMuted"
            align="center"
            style={styles.hint}
          >
            {hint}
          </Text>
          <View style={styles.viewfinder}>
            <Preview ref={previewRef} style={StyleSheet.absoluteFill} />
            {overlayUrl !== undefined && isOverlayVisible && (
              <>
                <RemoteImage
                  url={overlayUrl}
                  label={cameraStrings.overlayPhoto}
                  style={styles.overlay}
                />
                <Badge tone="accent" icon="layers-outline" label={cameraStrings.overlayHint} />
              </>
            )}
            {status === 'failed' && <Notice tone="error" message={cameraStrings.captureFailed} />}
          </View>
          {guidedAngle && (
            <AngleStrip
              angles={angles}
              selectedAngle={guidedAngle}
              photos={photos}
              onSelect={camera.select}
            />
          )}
          <CameraControls
            isCapturing={status === 'capturing'}
            onCapture={capturePhoto}
            onSkip={guidedAngle && camera.advance}
            overlay={overlayUrl ? overlay : undefined}
          />
        </Column>
      </CompactText>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { paddingHorizontal: spacing.gutter, backgroundColor: colors.header },
  // Two lines, so that the viewfinder keeps its size from one angle to the next.
  hint: { minHeight: 40 },
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.headerControl,
  },
  overlay: { position: 'absolute', inset: 0, opacity: 0.4 },
}));

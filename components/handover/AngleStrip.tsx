import { StyleSheet } from 'react-native';

import { Icon, RemoteImage, Row, Touchable } from '@/components/ui';
import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { angleStrings, cameraStrings } from '@/constants/strings/handovers';
import type { HandoverPhotos } from '@/hooks/handover/useHandoverPhotos';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { PhotoAngle } from '@/services/api/generated';

import { ANGLE_ICONS } from './angleIcons';

interface AngleStripProps {
  angles: PhotoAngle[];
  selectedAngle: PhotoAngle;
  photos: HandoverPhotos;
  onSelect: (angle: PhotoAngle) => void;
}

/** The camera's thumbnails. Selecting one that has a photo retakes it. */
export function AngleStrip({ angles, selectedAngle, photos, onSelect }: AngleStripProps) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" justify="between" gap="none">
      {angles.map((angle) => {
        const photo = photos.findPhoto(angle);
        const isSelected = angle === selectedAngle;
        const { label } = angleStrings[angle];
        return (
          <Touchable
            key={angle}
            role="radio"
            aria-checked={isSelected}
            aria-label={photo ? cameraStrings.taken(label) : label}
            onPress={() => onSelect(angle)}
            style={[styles.thumbnail, isSelected && styles.selected]}
          >
            {photo ? (
              <RemoteImage url={photo.uri} style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name={ANGLE_ICONS[angle]} color={isSelected ? 'accent' : 'onHeaderMuted'} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: '15%',
    minWidth: MIN_TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.headerControl,
    borderRadius: radius.photo,
    backgroundColor: colors.headerControl,
  },
  selected: { borderColor: colors.accent },
}));

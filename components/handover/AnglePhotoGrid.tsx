import { Column, PhotoGrid, PhotoTile, Text, UploadArea } from '@/components/ui';
import { angleStrings, handoverStrings } from '@/constants/strings/handovers';
import type { AnglePhoto, HandoverPhotos } from '@/hooks/handover/useHandoverPhotos';
import type { PhotoAngle } from '@/services/api/generated';

import { ANGLE_ICONS } from './angleIcons';

interface AnglePhotoGridProps {
  angles: PhotoAngle[];
  photos: HandoverPhotos;
  onSelect: (angle: PhotoAngle) => void;
}

export function AnglePhotoGrid({ angles, photos, onSelect }: AnglePhotoGridProps) {
  const hasPhotos = photos.anglePhotos.length > 0;

  function renderPhoto({ key, angle, uri, status, progress }: AnglePhoto) {
    const { label } = angleStrings[angle];
    return (
      <PhotoTile
        key={key}
        url={uri}
        label={handoverStrings.photoLabel(label)}
        badge={label}
        status={status}
        progress={progress}
        onPress={angle === 'other' ? undefined : () => onSelect(angle)}
        onRetry={() => photos.retryPhoto(key)}
        onRemove={() => photos.removePhoto(key)}
      />
    );
  }

  function renderEmptySlot(angle: PhotoAngle, label: string) {
    return (
      <UploadArea
        key={angle}
        label={label}
        icon={ANGLE_ICONS[angle]}
        onPress={() => onSelect(angle)}
      />
    );
  }

  return (
    <Column gap="sm">
      <PhotoGrid>
        {angles.map((angle) => {
          const photo = photos.findPhoto(angle);
          return photo ? renderPhoto(photo) : renderEmptySlot(angle, angleStrings[angle].label);
        })}
        {photos.otherPhotos.map(renderPhoto)}
        {hasPhotos &&
          photos.canAddOtherPhoto &&
          renderEmptySlot('other', handoverStrings.addAnother)}
      </PhotoGrid>
      {hasPhotos && (
        <Text variant="caption" color="textSecondary">
          {handoverStrings.retakeHint}
        </Text>
      )}
    </Column>
  );
}

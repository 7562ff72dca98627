import { Column, MenuRow, Sheet } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { PhotoUploads } from '@/hooks/form/usePhotoUploads';

interface PhotoActionsSheetProps {
  uploads: PhotoUploads;
  /** Null closes the sheet. */
  photoKey: string | null;
  onClose: () => void;
}

export function PhotoActionsSheet({ uploads, photoKey, onClose }: PhotoActionsSheetProps) {
  if (photoKey === null) return null;
  const index = uploads.photos.findIndex((photo) => photo.key === photoKey);

  const moveTo = (targetIndex: number) => () => {
    uploads.movePhoto(photoKey, targetIndex);
    onClose();
  };
  const removePhoto = () => {
    uploads.removePhoto(photoKey);
    onClose();
  };

  return (
    <Sheet isOpen title={strings.photoLabel(index + 1)} onClose={onClose}>
      <Column gap="none">
        {index > 0 && (
          <>
            <MenuRow
              hasChevron={false}
              icon="star-outline"
              label={strings.makeCover}
              onPress={moveTo(0)}
            />
            <MenuRow
              hasChevron={false}
              icon="arrow-left"
              label={strings.moveEarlier}
              onPress={moveTo(index - 1)}
            />
          </>
        )}
        {index < uploads.photos.length - 1 && (
          <MenuRow
            hasChevron={false}
            icon="arrow-right"
            label={strings.moveLater}
            onPress={moveTo(index + 1)}
          />
        )}
        <MenuRow
          hasChevron={false}
          isDestructive
          icon="trash-can-outline"
          label={strings.removePhoto}
          onPress={removePhoto}
        />
      </Column>
    </Sheet>
  );
}

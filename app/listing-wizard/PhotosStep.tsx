import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoActionsSheet } from '@/components/listing-wizard/PhotoActionsSheet';
import { TipList } from '@/components/listing-wizard/TipList';
import { WizardForm } from '@/components/listing-wizard/WizardForm';
import {
  Button,
  FieldError,
  IconRow,
  Notice,
  PhotoGrid,
  PhotoTile,
  UploadArea,
} from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { usePhotoUploads } from '@/hooks/form/usePhotoUploads';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import { photosSchema } from '@/utils/listingForms';

const MAX_PHOTO_COUNT = 20;

const PHOTO_TIPS = [
  { icon: 'white-balance-sunny', text: strings.photoTips.light },
  { icon: 'phone-rotate-landscape', text: strings.photoTips.framing },
  { icon: 'rotate-360', text: strings.photoTips.coverage },
] as const;

export function PhotosStep({ wizard, listing }: WizardStepProps) {
  const { form, controls } = useWizardStep(wizard, photosSchema, { photoIds: listing.photoIds });
  const uploads = usePhotoUploads({
    purpose: 'listing',
    maxCount: MAX_PHOTO_COUNT,
    draftId: wizard.formDraftId,
    initialPhotos: listing.photoIds.map((id, index) => ({ id, url: listing.photos[index] ?? '' })),
  });
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const { photos, imageIds } = uploads;
  const canAddPhotos = photos.length < MAX_PHOTO_COUNT;
  const uploadAction = {
    label: strings.addPhotos,
    loading: uploads.isPicking,
    onPress: () => uploads.pickPhotos('library'),
  };

  useEffect(() => {
    if (imageIds.join() === form.getValues('photoIds').join()) return;
    form.setValue('photoIds', imageIds, { shouldValidate: true });
  }, [form, imageIds]);

  // The server's message counts the saved photos, so it shows only while those are on screen.
  const isSaved = imageIds.length > 0 && !controls.hasUnsavedChanges && !uploads.isUploading;
  const missingPhotos = listing.missingFields.find(({ field }) => field === 'photoIds');
  const countError =
    form.formState.errors.photoIds?.message ?? (isSaved ? missingPhotos?.message : undefined);
  const uploadError = photos.find((photo) => photo.errorMessage)?.errorMessage;

  return (
    <WizardForm controls={controls} hasPendingWork={uploads.isUploading || uploads.hasFailed}>
      {photos.length === 0 ? (
        <UploadArea {...uploadAction} hint={strings.addPhotosHint} style={styles.firstUpload} />
      ) : (
        <PhotoGrid>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              url={photo.uri}
              label={strings.photoLabel(index + 1)}
              status={photo.status}
              progress={photo.progress}
              badge={index === 0 ? strings.cover : undefined}
              onPress={() => setSelectedKey(photo.key)}
              onRetry={() => uploads.retryPhoto(photo.key)}
              onRemove={() => uploads.removePhoto(photo.key)}
            />
          ))}
          {canAddPhotos && <UploadArea {...uploadAction} />}
        </PhotoGrid>
      )}
      {uploadError ? (
        <Notice tone="error" title={strings.photosFailed} message={uploadError} />
      ) : (
        <FieldError message={countError} />
      )}
      {photos.length > 1 && <IconRow icon="gesture-tap" text={strings.reorderHint} />}
      {canAddPhotos && (
        <Button
          variant="outline"
          size="small"
          icon="camera-outline"
          label={strings.takePhoto}
          disabled={uploads.isPicking}
          onPress={() => uploads.pickPhotos('camera')}
        />
      )}
      {photos.length === 0 && <TipList title={strings.photoTipsTitle} tips={PHOTO_TIPS} />}
      <PhotoActionsSheet
        uploads={uploads}
        photoKey={selectedKey}
        onClose={() => setSelectedKey(null)}
      />
    </WizardForm>
  );
}

const styles = StyleSheet.create({ firstUpload: { flexGrow: 0, minHeight: 180 } });

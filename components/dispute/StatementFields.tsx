import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { Button, Field, FormTextField, PhotoGrid, PhotoTile, Row } from '@/components/ui';
import { statementStrings } from '@/constants/strings/disputes';
import { MAX_STATEMENT_PHOTO_COUNT } from '@/hooks/dispute/useDisputeForms';
import type { PhotoUploads } from '@/hooks/form/usePhotoUploads';
import { MAX_STATEMENT_LENGTH } from '@/utils/handoverSchemas';

interface StatementFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  photos: PhotoUploads;
}

/** The text and photos of a report or an answer. */
export function StatementFields<Values extends FieldValues, Output>({
  control,
  name,
  photos,
}: StatementFieldsProps<Values, Output>) {
  const buttonProps = {
    fill: true,
    variant: 'outline',
    size: 'small',
    disabled: photos.photos.length >= MAX_STATEMENT_PHOTO_COUNT,
  } as const;

  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={statementStrings.text}
        placeholder={statementStrings.textPlaceholder}
        multiline
        maxLength={MAX_STATEMENT_LENGTH}
        hasCounter
      />
      <Field label={statementStrings.photos} hint={statementStrings.photosHint}>
        {photos.photos.length > 0 && (
          <PhotoGrid>
            {photos.photos.map(({ key, uri, status, progress }, index) => (
              <PhotoTile
                key={key}
                url={uri}
                label={statementStrings.photoLabel(index + 1)}
                status={status}
                progress={progress}
                onRetry={() => photos.retryPhoto(key)}
                onRemove={() => photos.removePhoto(key)}
              />
            ))}
          </PhotoGrid>
        )}
        <Row>
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={statementStrings.takePhoto}
            onPress={() => photos.pickPhotos('camera')}
          />
          <Button
            {...buttonProps}
            icon="image-outline"
            label={statementStrings.choosePhotos}
            onPress={() => photos.pickPhotos('library')}
          />
        </Row>
      </Field>
    </>
  );
}

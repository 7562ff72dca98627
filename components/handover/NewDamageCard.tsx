import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Chip,
  Column,
  Divider,
  Field,
  FormTextField,
  PhotoTile,
  Row,
  Text,
} from '@/components/ui';
import { angleStrings, damageStrings } from '@/constants/strings/handovers';
import type { HandoverFormState } from '@/hooks/handover/useHandoverForm';
import type { InspectionStage, PhotoAngle } from '@/services/api/generated';
import { MAX_DAMAGE_NOTE_LENGTH } from '@/utils/handoverSchemas';

interface NewDamageCardProps {
  handover: HandoverFormState;
  stage: InspectionStage;
  angles: PhotoAngle[];
  onAdd: () => void;
}

export function NewDamageCard({ handover, stage, angles, onAdd }: NewDamageCardProps) {
  return (
    <Card title={damageStrings.newTitle[stage]}>
      <Text variant="small" color="textSecondary">
        {damageStrings.newMessage[stage]}
      </Text>
      {handover.damages.map(({ id, photoKey }, index) => (
        <DamageFields
          key={id}
          handover={handover}
          index={index}
          photoKey={photoKey}
          angles={[...angles, 'other']}
        />
      ))}
      {handover.photos.canAddDamagePhoto && (
        <Button
          variant="outline"
          size="small"
          icon="camera-plus-outline"
          label={damageStrings.add}
          onPress={onAdd}
        />
      )}
    </Card>
  );
}

interface DamageFieldsProps extends Pick<NewDamageCardProps, 'handover' | 'angles'> {
  index: number;
  photoKey: string;
}

function DamageFields({ handover, index, photoKey, angles }: DamageFieldsProps) {
  const { form, photos, removeDamage } = handover;
  const photo = photos.damagePhotos.find(({ key }) => key === photoKey);
  if (!photo) return null;

  return (
    <Column>
      <PhotoTile
        url={photo.uri}
        label={damageStrings.photoLabel(index + 1)}
        status={photo.status}
        progress={photo.progress}
        onRetry={() => photos.retryPhoto(photoKey)}
        onRemove={() => removeDamage(photoKey)}
        style={styles.photo}
      />
      <Controller
        control={form.control}
        name={`notedDamages.${index}.angle`}
        render={({ field, fieldState }) => (
          <Field label={damageStrings.location} error={fieldState.error?.message}>
            <Row wrap role="radiogroup" aria-label={damageStrings.location} style={styles.chips}>
              {angles.map((angle) => (
                <Chip
                  key={angle}
                  label={angleStrings[angle].label}
                  selected={field.value === angle}
                  onPress={() => field.onChange(angle)}
                />
              ))}
            </Row>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name={`notedDamages.${index}.note`}
        label={damageStrings.note}
        placeholder={damageStrings.notePlaceholder}
        maxLength={MAX_DAMAGE_NOTE_LENGTH}
      />
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2 },
  chips: { rowGap: 0 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useFieldArray, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { damageStrings, handoverStrings } from '@/constants/strings/handovers';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useFormDraft } from '@/hooks/form/useFormDraft';
import type {
  HandoverComparison,
  HandoverPhotosInput,
  InspectionStage,
  MeterUnit,
  PhotoAngle,
} from '@/services/api/generated';
import {
  useAddHandoverPhotosMutation,
  useCheckInMutation,
  useCheckOutMutation,
} from '@/services/api/handovers';
import type { LocalFile } from '@/services/device/types';
import { createHandoverSchema } from '@/utils/handoverSchemas';

import { useHandoverPhotos } from './useHandoverPhotos';

const MILE_REGION_CODES = ['US', 'GB'];
const handoverSchema = createHandoverSchema<PhotoAngle, MeterUnit>();

type HandoverValues = z.output<typeof handoverSchema>;

function getDefaultMeterUnit(units: MeterUnit[]): MeterUnit | null {
  const usesMiles = MILE_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
  return usesMiles && units.includes('mi') ? 'mi' : (units[0] ?? null);
}

/** Records the handover `stage`, or adds to it if it is already on record. */
export function useHandoverForm(
  bookingId: string,
  stage: InspectionStage,
  handovers: HandoverComparison,
) {
  const [checkIn] = useCheckInMutation();
  const [checkOut] = useCheckOutMutation();
  const [addHandoverPhotos, addition] = useAddHandoverPhotosMutation();
  const draftId = `handover/${bookingId}/${stage}`;
  const photos = useHandoverPhotos(draftId);
  const { anglePhotos, damagePhotos } = photos;
  const form = useForm({
    defaultValues: {
      fuelPercent: null,
      meterReading: '',
      meterUnit: getDefaultMeterUnit(handovers.meterUnits),
      notedDamages: [],
    },
    resolver: zodResolver(handoverSchema),
  });
  const damages = useFieldArray({ control: form.control, name: 'notedDamages' });
  const discardDraft = useFormDraft(draftId, form);
  // The other party may confirm first. The photos taken so far are then added to theirs.
  const isAddition = handovers.openStage === stage;

  function addDamage(file: LocalFile): void {
    const photoKey = photos.addPhoto('damage', file);
    if (photoKey) damages.append({ photoKey, angle: null, note: '' }, { shouldFocus: false });
  }

  function removeDamage(photoKey: string): void {
    photos.removePhoto(photoKey);
    damages.remove(damages.fields.findIndex((damage) => damage.photoKey === photoKey));
  }

  function findPhotoError(): string | undefined {
    if (photos.hasFailed) return handoverStrings.uploadFailed;
    if (isAddition || anglePhotos.length >= handovers.minPhotoCount) return undefined;
    return handoverStrings.tooFewPhotos(handovers.minPhotoCount, anglePhotos.length);
  }

  function buildPhotosInput({ notedDamages }: HandoverValues): HandoverPhotosInput {
    return {
      imageIds: anglePhotos.flatMap((photo) => photo.imageId ?? []),
      angles: anglePhotos.map((photo) => photo.angle),
      damages: notedDamages.flatMap(({ photoKey, angle, note }) => {
        const imageId = damagePhotos.find((photo) => photo.key === photoKey)?.imageId;
        return imageId ? { imageId, angle, note } : [];
      }),
    };
  }

  function sendHandover(values: HandoverValues) {
    const handoverPhotosInput = buildPhotosInput(values);
    if (isAddition) return addHandoverPhotos({ bookingId, stage, handoverPhotosInput });
    const { fuelPercent, meterReading, meterUnit } = values;
    const handoverInput = { ...handoverPhotosInput, fuelPercent, meterReading, meterUnit };
    return (stage === 'checkin' ? checkIn : checkOut)({ bookingId, handoverInput });
  }

  // A photo error follows the photos, so that it disappears once they are fixed.
  function findFormError(): string | undefined {
    const { root, notedDamages } = form.formState.errors;
    if (root?.type === 'photos') return findPhotoError();
    return root?.message ?? (notedDamages && damageStrings.incomplete);
  }

  const submit = form.handleSubmit(async (values) => {
    if (findPhotoError()) return form.setError('root', { type: 'photos' });
    const { error } = await sendHandover(values);
    if (error) setFormErrors(form, error);
    else discardDraft();
  });

  return {
    form,
    photos,
    damages: damages.fields,
    addDamage,
    removeDamage,
    isAddition,
    error: findFormError(),
    successMessage: addition.isSuccess ? handoverStrings.added : handoverStrings.confirmed[stage],
    submit,
    discardDraft,
  };
}

export type HandoverFormState = ReturnType<typeof useHandoverForm>;

import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '@/app/navigation/types';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { AnglePhotoGrid } from '@/components/handover/AnglePhotoGrid';
import { HandoverCamera } from '@/components/handover/HandoverCamera';
import { NewDamageCard } from '@/components/handover/NewDamageCard';
import { ReadingsCard } from '@/components/handover/ReadingsCard';
import { TripDamageCard } from '@/components/handover/TripDamageCard';
import { TripEmptyScreen, TripScreen } from '@/components/handover/TripScreen';
import { BackHeader, Button, Column, FormBody, Notice, Screen, Text } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { deviceStrings } from '@/constants/strings/device';
import { damageStrings, handoverStrings, stageNames } from '@/constants/strings/handovers';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { useHandoverCamera } from '@/hooks/handover/useHandoverCamera';
import { useHandoverForm } from '@/hooks/handover/useHandoverForm';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { BookingDetail, HandoverComparison, InspectionStage } from '@/services/api/generated';
import { useGetHandoversQuery } from '@/services/api/handovers';

const STAGE_ACTIONS = { checkin: 'check_in', checkout: 'check_out' } as const;

export function HandoverScreen({ route }: RootScreenProps<'Handover'>) {
  const { bookingId, stage } = route.params;
  const query = useGetHandoversQuery({ bookingId });
  return (
    <TripScreen bookingId={bookingId} title={stageNames[stage]} query={query}>
      {(booking, handovers) => (
        <HandoverForm booking={booking} stage={stage} handovers={handovers} />
      )}
    </TripScreen>
  );
}

interface HandoverFormProps {
  booking: BookingDetail;
  stage: InspectionStage;
  handovers: HandoverComparison;
}

function HandoverForm({ booking, stage, handovers }: HandoverFormProps) {
  const navigation = useNavigation<RootScreenProps<'Handover'>['navigation']>();
  const device = useDeviceServices();
  const { angles, damageRecords, minPhotoCount, pairs } = handovers;
  const handover = useHandoverForm(booking.id, stage, handovers);
  const { form, photos, isAddition } = handover;
  const hasPhotos = !photos.isEmpty;
  const camera = useHandoverCamera({ angles, photos, onDamagePhoto: handover.addDamage });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const name = booking.otherParty.firstName;

  useSubmitSuccess(isSubmitSuccessful, handover.successMessage, () => {
    const params = { bookingId: booking.id };
    navigation.popTo(stage === 'checkin' ? 'TripDetail' : 'HandoverComparison', params);
  });

  if (!hasPhotos && !isAddition && !booking.allowedActions.includes(STAGE_ACTIONS[stage])) {
    return (
      <TripEmptyScreen
        bookingId={booking.id}
        screenTitle={stageNames[stage]}
        icon="camera-off-outline"
        title={handoverStrings.closedTitle(stageNames[stage])}
        message={handoverStrings.closedMessage}
      />
    );
  }

  const footer = (
    <>
      {camera.isDenied && (
        <Notice
          tone="error"
          message={deviceStrings.permissionDenied.camera}
          action={{ label: commonStrings.openSettings, onPress: device.openSettings }}
        />
      )}
      {hasPhotos ? (
        <SubmitFooter
          label={isAddition ? handoverStrings.confirmAddition : handoverStrings.confirm[stage]}
          error={handover.error}
          isSubmitting={isSubmitting}
          isUploading={photos.isUploading}
          onSubmit={handover.submit}
        />
      ) : (
        <Button
          icon="camera-outline"
          label={handoverStrings.openCamera}
          onPress={() => camera.open(angles[0] ?? 'other')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<BackHeader title={stageNames[stage]} />}
      footer={footer}
      offlineMessage={handoverStrings.offline}
    >
      <FormBody>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {isAddition ? handoverStrings.additionHeading : handoverStrings.heading[stage]}
          </Text>
          <Text variant="small" color="textSecondary">
            {isAddition
              ? handoverStrings.additionIntroduction(name)
              : handoverStrings.introduction(minPhotoCount, name)}
          </Text>
        </Column>
        <TripDamageCard
          title={damageStrings.knownTitle}
          message={damageStrings.knownMessage}
          records={damageRecords.filter(
            (record) => record.predatesTrip || record.stage === 'checkin',
          )}
          timeZone={booking.timeZone}
        />
        <AnglePhotoGrid angles={angles} photos={photos} onSelect={camera.open} />
        {!isAddition && (
          <ReadingsCard form={form} kind={booking.listing.kind} handovers={handovers} />
        )}
        <NewDamageCard
          handover={handover}
          stage={stage}
          angles={angles}
          onAdd={() => camera.open('damage')}
        />
      </FormBody>
      {camera.subject && (
        <HandoverCamera
          subject={camera.subject}
          camera={camera}
          angles={angles}
          photos={photos}
          overlayPairs={stage === 'checkout' ? pairs : []}
        />
      )}
      <DiscardChangesGuard
        hasChanges={(hasPhotos || isDirty) && !isSubmitSuccessful}
        onDiscard={handover.discardDraft}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TripEmptyScreen, TripScreen } from '@/components/handover/TripScreen';
import { TripSummaryRow } from '@/components/handover/TripSummaryRow';
import { StarInput } from '@/components/review/Stars';
import {
  BackHeader,
  Column,
  Divider,
  FieldError,
  FormBody,
  FormTextField,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { reviewFormStrings } from '@/constants/strings/reviews';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { useReviewForm } from '@/hooks/review/useReviewForm';
import type { BookingDetail, TripReviews } from '@/services/api/generated';
import { useGetTripReviewsQuery } from '@/services/api/reviews';
import { MAX_REVIEW_LENGTH } from '@/utils/handoverSchemas';
import { formatInstantDate } from '@/utils/instants';

export function WriteReviewScreen({ route }: RootScreenProps<'WriteReview'>) {
  const { bookingId } = route.params;
  const query = useGetTripReviewsQuery({ bookingId });
  return (
    <TripScreen bookingId={bookingId} title={reviewFormStrings.title} query={query}>
      {(booking, reviews) => <ReviewForm booking={booking} reviews={reviews} />}
    </TripScreen>
  );
}

function ReviewForm({ booking, reviews }: { booking: BookingDetail; reviews: TripReviews }) {
  const navigation = useNavigation<RootScreenProps<'WriteReview'>['navigation']>();
  const { form, submit, discardDraft } = useReviewForm(booking.id);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const name = booking.otherParty.firstName;

  useSubmitSuccess(isSubmitSuccessful, reviewFormStrings.sent, () =>
    navigation.popTo('TripDetail', { bookingId: booking.id }),
  );

  if (reviews.deadline === null || (!isDirty && !booking.allowedActions.includes('review'))) {
    return (
      <TripEmptyScreen
        bookingId={booking.id}
        screenTitle={reviewFormStrings.title}
        icon="star-off-outline"
        title={reviewFormStrings.closedTitle}
        message={reviewFormStrings.closedMessage}
      />
    );
  }

  const publication = reviews.hasOtherPartyReviewed
    ? reviewFormStrings.publishesNow(name)
    : reviewFormStrings.publishesLater(name, formatInstantDate(reviews.deadline, booking.timeZone));
  const footer = (
    <SubmitFooter
      label={reviewFormStrings.submit}
      error={errors.root?.message}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    />
  );

  return (
    <Screen
      background="surface"
      header={<BackHeader title={reviewFormStrings.title} />}
      footer={footer}
    >
      <FormBody>
        <TripSummaryRow booking={booking} />
        <Divider />
        <Controller
          control={form.control}
          name="stars"
          render={({ field: { value, onChange }, fieldState }) => (
            <Column gap="sm">
              <Text role="heading" variant="subheading" align="center">
                {reviewFormStrings.question[booking.role](name)}
              </Text>
              <StarInput value={value} onChange={onChange} />
              <Row justify="center">
                {fieldState.error ? (
                  <FieldError message={fieldState.error.message} />
                ) : (
                  <Text variant="smallStrong" color={value ? 'accentText' : 'textSecondary'}>
                    {value ? reviewFormStrings.starNames[value - 1] : reviewFormStrings.chooseStars}
                  </Text>
                )}
              </Row>
            </Column>
          )}
        />
        <FormTextField
          control={form.control}
          name="text"
          label={reviewFormStrings.text}
          placeholder={reviewFormStrings.placeholder[booking.role]}
          multiline
          maxLength={MAX_REVIEW_LENGTH}
          hasCounter
        />
        <Notice
          icon="eye-off-outline"
          title={reviewFormStrings.publicationTitle}
          message={publication}
        />
      </FormBody>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} onDiscard={discardDraft} />
    </Screen>
  );
}

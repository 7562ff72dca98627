import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { REASON_ICONS } from '@/components/dispute/reasonIcons';
import { StatementFields } from '@/components/dispute/StatementFields';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TripEmptyScreen } from '@/components/handover/TripScreen';
import { TripSummaryRow } from '@/components/handover/TripSummaryRow';
import {
  BackHeader,
  FormAmountField,
  FormBody,
  Notice,
  OptionList,
  QueryScreen,
  Screen,
} from '@/components/ui';
import { reasonStrings, reportStrings } from '@/constants/strings/disputes';
import { useReportForm } from '@/hooks/dispute/useDisputeForms';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { useGetBookingQuery } from '@/services/api/bookings';
import type { BookingDetail, DisputeReason, Role } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

const REASONS_BY_ROLE: Record<Role, DisputeReason[]> = {
  owner: ['damage', 'not_returned', 'no_show'],
  renter: ['damage', 'not_as_described', 'no_show'],
};

function listReasonOptions(role: Role) {
  return REASONS_BY_ROLE[role].map((value) => ({
    value,
    icon: REASON_ICONS[value],
    ...reasonStrings[value],
  }));
}

export function ReportProblemScreen({ route }: RootScreenProps<'ReportProblem'>) {
  const query = useGetBookingQuery({ bookingId: route.params.bookingId });
  return (
    <QueryScreen title={reportStrings.title} query={query}>
      {(booking) => <ReportForm booking={booking} />}
    </QueryScreen>
  );
}

function ReportForm({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation<RootScreenProps<'ReportProblem'>['navigation']>();
  const { form, photos, submit, discardDraft } = useReportForm(booking);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { currency, role } = booking;
  const hasInput = isDirty || photos.photos.length > 0;
  const claimLimit = role === 'owner' ? booking.depositAmount : booking.subtotal;

  useSubmitSuccess(isSubmitSuccessful, reportStrings.sent, () =>
    navigation.replace('Dispute', { bookingId: booking.id }),
  );

  if (!hasInput && !booking.allowedActions.includes('report')) {
    return (
      <TripEmptyScreen
        bookingId={booking.id}
        screenTitle={reportStrings.title}
        icon="flag-off-outline"
        title={reportStrings.closedTitle}
        message={reportStrings.closedMessage}
      />
    );
  }

  const footer = (
    <SubmitFooter
      label={reportStrings.submit}
      error={errors.root?.message}
      isSubmitting={isSubmitting}
      isUploading={photos.isUploading}
      onSubmit={submit}
    />
  );

  return (
    <Screen
      background="surface"
      header={<BackHeader title={reportStrings.title} />}
      footer={footer}
    >
      <FormBody>
        <TripSummaryRow booking={booking} />
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <OptionList
              label={reportStrings.reason}
              options={listReasonOptions(role)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <StatementFields control={form.control} name="text" photos={photos} />
        {claimLimit > 0 && (
          <FormAmountField
            control={form.control}
            name="claimedAmount"
            currency={currency}
            label={reportStrings.claim[role]}
            hint={reportStrings.claimHint[role](formatMoney(claimLimit, currency))}
          />
        )}
        <Notice
          icon="scale-balance"
          title={reportStrings.consequenceTitle}
          message={reportStrings.consequence(booking.otherParty.firstName)}
        />
      </FormBody>
      <DiscardChangesGuard hasChanges={hasInput && !isSubmitSuccessful} onDiscard={discardDraft} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '@/app/navigation/types';
import { DecisionCard } from '@/components/dispute/DecisionCard';
import { DisputeStatusBadge, type DisputeProps } from '@/components/dispute/DisputeStatusBadge';
import { DisputeTimeline } from '@/components/dispute/DisputeTimeline';
import { StatementCard } from '@/components/dispute/StatementCard';
import { StatementFields } from '@/components/dispute/StatementFields';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TripDamageCard } from '@/components/handover/TripDamageCard';
import { TripScreen } from '@/components/handover/TripScreen';
import { TripSummaryRow } from '@/components/handover/TripSummaryRow';
import {
  BackHeader,
  Card,
  Divider,
  FormBody,
  MenuCard,
  MenuRow,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { disputeStrings } from '@/constants/strings/disputes';
import { damageStrings } from '@/constants/strings/handovers';
import { useAnswerForm } from '@/hooks/dispute/useDisputeForms';
import { useGetDisputeQuery } from '@/services/api/disputes';
import { useGetHandoversQuery } from '@/services/api/handovers';

export function DisputeScreen({ route }: RootScreenProps<'Dispute'>) {
  const { bookingId } = route.params;
  const query = useGetDisputeQuery({ bookingId });
  return (
    <TripScreen bookingId={bookingId} title={disputeStrings.title} query={query}>
      {(booking, dispute) =>
        dispute.canAnswer ? (
          <AnswerForm booking={booking} dispute={dispute} />
        ) : (
          <Screen header={<BackHeader title={disputeStrings.title} />}>
            <ScrollBody onRefresh={query.refetch}>
              <CaseCards booking={booking} dispute={dispute} />
            </ScrollBody>
          </Screen>
        )
      }
    </TripScreen>
  );
}

function CaseCards({ booking, dispute }: DisputeProps) {
  const navigation = useNavigation();
  const { currentData: handovers } = useGetHandoversQuery({ bookingId: booking.id });
  return (
    <>
      <Card>
        <TripSummaryRow booking={booking}>
          <DisputeStatusBadge booking={booking} dispute={dispute} />
        </TripSummaryRow>
        <Divider />
        <DisputeTimeline booking={booking} dispute={dispute} />
      </Card>
      {dispute.decision && <DecisionCard booking={booking} decision={dispute.decision} />}
      {dispute.statements.map((statement) => (
        <StatementCard
          key={statement.authorRole}
          booking={booking}
          dispute={dispute}
          statement={statement}
        />
      ))}
      <TripDamageCard
        title={damageStrings.onRecord}
        records={handovers?.damageRecords ?? []}
        timeZone={booking.timeZone}
      />
      {booking.checkedInAt !== null && (
        <MenuCard>
          <MenuRow
            icon="compare"
            label={disputeStrings.compare}
            onPress={() => navigation.navigate('HandoverComparison', { bookingId: booking.id })}
          />
        </MenuCard>
      )}
    </>
  );
}

function AnswerForm({ booking, dispute }: DisputeProps) {
  const { form, photos, submit, discardDraft } = useAnswerForm(booking.id);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const footer = (
    <SubmitFooter
      label={disputeStrings.submitAnswer}
      error={errors.root?.message}
      isSubmitting={isSubmitting}
      isUploading={photos.isUploading}
      onSubmit={submit}
    />
  );

  return (
    <Screen header={<BackHeader title={disputeStrings.title} />} footer={footer}>
      <FormBody>
        <CaseCards booking={booking} dispute={dispute} />
        <Card title={disputeStrings.answer}>
          <Text variant="small" color="textSecondary">
            {disputeStrings.answerHint(booking.otherParty.firstName)}
          </Text>
          <StatementFields control={form.control} name="text" photos={photos} />
        </Card>
      </FormBody>
      <DiscardChangesGuard
        hasChanges={(isDirty || photos.photos.length > 0) && !isSubmitSuccessful}
        onDiscard={discardDraft}
      />
    </Screen>
  );
}

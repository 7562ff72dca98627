import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { CardFields } from '@/components/booking/CardFields';
import { MoneyTimelineCard } from '@/components/booking/MoneyTimelineCard';
import { PayButton } from '@/components/booking/PayButton';
import { QuoteCard } from '@/components/booking/QuoteCard';
import { LicenceUpload } from '@/components/profile/LicenceUpload';
import {
  BackHeader,
  Card,
  EmptyState,
  FormBody,
  QueryView,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { checkoutStrings as strings } from '@/constants/strings/checkout';
import { useCardErrorScroll } from '@/hooks/booking/useCardErrorScroll';
import { useCheckout } from '@/hooks/booking/useCheckout';
import type { BookingDetail, Quote } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

function getButtonLabel(quote: Quote | undefined): string {
  const verb = quote?.instantBook ? strings.bookInstantly : strings.request;
  return joinFacts(verb, quote && formatMoney(quote.total, quote.currency));
}

function MissingLicenceCard({ kind }: { kind: NonNullable<Quote['missingLicence']> }) {
  return (
    <Card title={strings.licence[kind].title}>
      <Text variant="small" color="textSecondary">
        {strings.licence[kind].message}
      </Text>
      <LicenceUpload kind={kind} />
    </Card>
  );
}

function RulesCard({ listing }: Pick<Quote, 'listing'>) {
  return (
    <Card title={strings.rules(listing.ownerFirstName)}>
      <Text variant="small" color="textBody">
        {listing.rules}
      </Text>
      <Text variant="caption" color="textSecondary">
        {strings.rulesConsent}
      </Text>
    </Card>
  );
}

export function CheckoutScreen({ route, navigation }: RootScreenProps<'Checkout'>) {
  const { listingId, startDate, endDate } = route.params;
  const { quoteQuery, quoteRefusal, cardForm, canSubmit } = useCheckout(
    { listingId, startDate, endDate },
    openTrip,
  );
  const { scrollRef, recordCardLayout } = useCardErrorScroll(cardForm);
  const header = <BackHeader title={strings.title} />;

  function openTrip({ id, confirmedAt, otherParty }: BookingDetail) {
    toast.success(confirmedAt ? strings.booked : strings.requestSent(otherParty.firstName));
    navigation.popTo('Tabs', { screen: 'Trips' });
    navigation.navigate('TripDetail', { bookingId: id });
  }

  if (quoteRefusal !== null) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState
            icon="calendar-remove-outline"
            title={strings.unavailableTitle}
            message={quoteRefusal}
            action={{ label: strings.goBack, onPress: () => navigation.goBack() }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const buttonLabel = getButtonLabel(quoteQuery.currentData);
  return (
    <Screen
      header={header}
      offlineMessage={strings.offline}
      footer={<PayButton form={cardForm} label={buttonLabel} disabled={!canSubmit} />}
    >
      <QueryView query={quoteQuery}>
        {(quote) => (
          <FormBody ref={scrollRef} contentStyle={styles.content}>
            {quote.missingLicence && <MissingLicenceCard kind={quote.missingLicence} />}
            <QuoteCard quote={quote} />
            <MoneyTimelineCard quote={quote} />
            <View onLayout={recordCardLayout}>
              <CardFields form={cardForm} />
            </View>
            {quote.listing.rules !== '' && <RulesCard listing={quote.listing} />}
          </FormBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text, ThumbnailRow, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import type { TripEarning } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatInstantDate } from '@/utils/instants';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

function Figure({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }) {
  return (
    <View style={isTotal ? styles.total : styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={isTotal ? 'cardTitle' : 'small'}>{value}</Text>
    </View>
  );
}

function StatusBadge({ status, availableAt }: TripEarning) {
  if (status === 'available') return null;
  return status === 'disputed' ? (
    <Badge tone="error" icon="scale-balance" label={strings.tripDisputed} />
  ) : (
    <Badge
      tone="waiting"
      icon="clock-outline"
      label={strings.tripAvailableOn(formatInstantDate(availableAt))}
    />
  );
}

export function TripEarningRow({ trip }: { trip: TripEarning }) {
  const navigation = useNavigation();
  const { currency, gross, fee, depositAward, net } = trip;
  return (
    <Touchable
      onPress={() => navigation.navigate('TripDetail', { bookingId: trip.id })}
      style={styles.row}
    >
      <ThumbnailRow size="small" imageUrl={trip.photoUrl} title={trip.listingTitle}>
        <Row wrap justify="between" gap="xs">
          <Text variant="small" color="textSecondary">
            {joinFacts(
              formatDateRange(trip.startDate, trip.endDate),
              trip.isCancelled && strings.cancelled,
            )}
          </Text>
          <StatusBadge {...trip} />
        </Row>
      </ThumbnailRow>
      <Row wrap gap="lg" style={styles.figures}>
        <Figure label={strings.gross} value={formatMoney(gross, currency)} />
        <Figure label={strings.fee} value={formatMoney(fee > 0 ? -fee : 0, currency)} />
        {depositAward > 0 && (
          <Figure label={strings.depositAward} value={formatMoney(depositAward, currency)} />
        )}
        <Figure isTotal label={strings.net} value={formatMoney(net, currency)} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  figures: { rowGap: spacing.xs },
  figure: { minWidth: 68 },
  total: { flexGrow: 1, alignItems: 'flex-end' },
});

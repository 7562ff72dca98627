import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { gradients, lightColors } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import type { EarningsBalance } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/instants';
import { formatMoney } from '@/utils/money';

/** The longest amount that fits the card in the display size on a 320-point screen. */
const MAX_DISPLAY_LENGTH = 11;

function describeAvailability({ nextAvailableAt, lastAvailableAt }: EarningsBalance) {
  if (nextAvailableAt === null || lastAvailableAt === null) return undefined;
  const firstDate = formatInstantDate(nextAvailableAt);
  return firstDate === formatInstantDate(lastAvailableAt)
    ? strings.availableOn(firstDate)
    : strings.availableFrom(firstDate);
}

function HeldAmount({ amountText, note }: { amountText: string; note: string }) {
  return (
    <Text variant="small" color="onHeaderMuted">
      <Text variant="smallStrong" color="accent">
        {amountText}
      </Text>
      {` · ${note}`}
    </Text>
  );
}

export function BalanceCard({
  balance,
  children,
}: PropsWithChildren<{ balance: EarningsBalance }>) {
  const { currency, available, pending, disputed } = balance;
  const availableText = formatMoney(available, currency);
  const availability = describeAvailability(balance);
  return (
    <LinearGradient
      colors={gradients.balance}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View accessible style={styles.figures}>
        <Text variant="small" color="onHeaderMuted">
          {strings.availableBalance}
        </Text>
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          variant={availableText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          color="onHeader"
        >
          {availableText}
        </Text>
        {availability ? (
          <HeldAmount
            amountText={strings.pending(formatMoney(pending, currency))}
            note={availability}
          />
        ) : (
          <Text variant="small" color="onHeaderMuted">
            {strings.nothingPending}
          </Text>
        )}
        {disputed > 0 && (
          <HeldAmount
            amountText={strings.disputed(formatMoney(disputed, currency))}
            note={strings.disputedNote}
          />
        )}
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radius.card },
  figures: { gap: spacing.xs },
  // A disabled or pressed button is translucent, and gold over navy would turn olive.
  action: { borderRadius: radius.button + 1, backgroundColor: lightColors.surface },
});

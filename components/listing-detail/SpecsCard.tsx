import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import {
  listingDetailStrings as strings,
  listingFactStrings,
} from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { formatLength } from '@/utils/listingFacts';

interface Spec {
  icon: IconName;
  label: string;
  value: string | number | null;
}

function listSpecs({
  kind,
  make,
  seats,
  year,
  transmission,
  lengthFt,
  needsSkipper,
}: ListingDetail): Spec[] {
  const seatsSpec: Spec = { icon: 'account-group', label: strings.specs.seats, value: seats };
  const yearSpec: Spec = { icon: 'calendar-outline', label: strings.specs.year, value: year };
  if (kind === 'vehicle') {
    return [
      { icon: 'car-outline', label: strings.specs.make, value: make },
      seatsSpec,
      {
        icon: 'car-shift-pattern',
        label: strings.specs.transmission,
        value: transmission && listingFactStrings.transmissions[transmission],
      },
      yearSpec,
    ];
  }
  return [
    { icon: 'ruler', label: strings.specs.length, value: lengthFt && formatLength(lengthFt) },
    seatsSpec,
    {
      icon: 'ship-wheel',
      label: strings.specs.skipper,
      value: needsSkipper ? strings.skipperIncluded : strings.skipperNone,
    },
    yearSpec,
  ];
}

export function SpecsCard({ listing }: { listing: ListingDetail }) {
  const specs = listSpecs(listing).filter(({ value }) => value);
  if (specs.length === 0) return null;
  return (
    <Card padding="none">
      <Row wrap gap="sm" style={styles.row}>
        {specs.map(({ icon, label, value }) => (
          <Column key={label} accessible gap="none" style={styles.spec}>
            <Icon name={icon} size={24} color="accentIcon" />
            <Text variant="bodyStrong" align="center" numberOfLines={1}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, paddingVertical: 14 },
  spec: { flexGrow: 1, maxWidth: '48%', alignItems: 'center' },
});

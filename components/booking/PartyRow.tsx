import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Icon, Rating, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { tripDetailStrings } from '@/constants/strings/tripDetail';
import { requestsStrings } from '@/constants/strings/trips';
import type { BookingSummary, LicenceStatus } from '@/services/api/generated';

function LicenceMark({ status }: { status: LicenceStatus }) {
  const isApproved = status === 'approved';
  return (
    <Row gap="xs" style={styles.licenceMark}>
      <Icon
        name={isApproved ? 'check-decagram' : 'card-account-details-outline'}
        size={14}
        color={isApproved ? 'success' : 'textSecondary'}
      />
      <Text variant="caption" color="textSecondary">
        {requestsStrings.licence[status]}
      </Text>
    </Row>
  );
}

interface PartyRowProps {
  booking: BookingSummary;
  fullName?: string | null;
  right: ReactNode;
}

/** The other party of `booking`, as a link to their profile. */
export function PartyRow({ booking: { otherParty, role }, fullName, right }: PartyRowProps) {
  const navigation = useNavigation();
  const name = fullName ?? otherParty.firstName;
  const otherRole = role === 'owner' ? 'renter' : 'owner';
  return (
    <Row wrap>
      <Touchable
        accessibilityHint={tripDetailStrings.profileLabel(otherParty.firstName)}
        onPress={() =>
          navigation.navigate('UserProfile', { userId: otherParty.id, role: otherRole })
        }
        style={styles.profile}
      >
        <Avatar name={name} url={otherParty.avatarUrl} />
        <Column fill gap="none">
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap style={styles.facts}>
            <Rating average={otherParty.ratingAvg} count={otherParty.ratingCount} />
            {otherRole === 'renter' && <LicenceMark status={otherParty.licenceStatus} />}
          </Row>
        </Column>
      </Touchable>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  // `right` moves below the profile when large text leaves the profile less than this share.
  profile: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  licenceMark: { flexShrink: 1 },
  facts: { rowGap: 0 },
});

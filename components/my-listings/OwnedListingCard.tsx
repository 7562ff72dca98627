import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  CompactText,
  Divider,
  Icon,
  IconButton,
  Notice,
  Row,
  Text,
  Touchable,
  type Action,
  type IconName,
} from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { myListingsStrings as strings } from '@/constants/strings/myListings';
import { useListingPause } from '@/hooks/my-listings/useListingPause';
import type { OwnedListing } from '@/services/api/generated';

import { getListingTitle, OwnedListingRow } from './OwnedListingRow';

interface OwnedListingCardProps {
  listing: OwnedListing;
  onOpenMenu: () => void;
}

export function OwnedListingCard({ listing, onOpenMenu }: OwnedListingCardProps) {
  const navigation = useNavigation();
  const { isPaused, isToggling, togglePause } = useListingPause(listing);
  const { id: listingId, state, rejectionReason } = listing;
  const title = getListingTitle(listing);
  const isApproved = state === 'live' || isPaused;
  const openWizard = () => navigation.navigate('ListingWizard', { listingId });
  const openPreview = () => navigation.navigate('ListingDetail', { listingId });

  return (
    <Card padding="compact">
      <Row gap="none" style={styles.summary}>
        <Touchable onPress={isApproved ? openPreview : openWizard} style={styles.row}>
          <OwnedListingRow listing={listing} showsProgress={state === 'draft'} />
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={strings.labelAction(strings.more, title)}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </Row>
      {state === 'rejected' && rejectionReason !== null && (
        <Column gap="xs" style={styles.actions}>
          <Notice tone="neutral" icon="message-alert-outline" message={rejectionReason} />
          <CardAction
            icon="pencil-outline"
            label={strings.correct}
            title={title}
            onPress={openWizard}
          />
        </Column>
      )}
      {isApproved && (
        <Column gap="xs" style={styles.actions}>
          <Divider />
          <Row wrap gap="none">
            <CardAction
              icon="calendar-outline"
              label={strings.calendar}
              title={title}
              onPress={() => navigation.navigate('OwnerCalendar', { listingId })}
            />
            <CardAction
              icon="pencil-outline"
              label={strings.edit}
              title={title}
              onPress={openWizard}
            />
            <CardAction
              icon={isPaused ? 'play-outline' : 'pause'}
              label={isPaused ? strings.resume : strings.pause}
              title={title}
              disabled={isToggling}
              onPress={togglePause}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}

interface CardActionProps extends Action {
  icon: IconName;
  /** The listing's title, which tells the same action on different cards apart. */
  title: string;
  disabled?: boolean;
}

function CardAction({ icon, label, title, disabled, onPress }: CardActionProps) {
  return (
    <Touchable
      aria-label={strings.labelAction(label, title)}
      disabled={disabled}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={19} color="accentIcon" />
      <CompactText>
        <Text variant="smallStrong">{label}</Text>
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  row: { flex: 1 },
  menuButton: { marginTop: -spacing.sm, marginRight: -spacing.md },
  actions: { marginBottom: -spacing.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
});

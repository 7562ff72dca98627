import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Column, MenuRow, Sheet } from '@/components/ui';
import { myListingsStrings as strings } from '@/constants/strings/myListings';
import type { OwnedListing } from '@/services/api/generated';

import { ListingDeletion } from './ListingDeletion';
import { getListingTitle } from './OwnedListingRow';

const EDIT_LINK = { screen: 'ListingWizard', icon: 'pencil-outline', label: strings.edit } as const;
const PREVIEW_LINK = {
  screen: 'ListingDetail',
  icon: 'eye-outline',
  label: strings.preview,
} as const;
/** A draft has no trips yet, and sets its availability in the wizard. */
const MANAGEMENT_LINKS = [
  { screen: 'OwnerCalendar', icon: 'calendar-outline', label: strings.calendar },
  { screen: 'AvailabilitySettings', icon: 'tune-variant', label: strings.availabilitySettings },
  { screen: 'CalendarSync', icon: 'calendar-sync-outline', label: strings.calendarSync },
  { screen: 'DamageRecords', icon: 'clipboard-alert-outline', label: strings.damageRecords },
  { screen: 'BookingLookup', icon: 'account-clock-outline', label: strings.bookingLookup },
] as const;

interface ListingMenuSheetProps {
  listing: OwnedListing;

  onClose: () => void;
}

export function ListingMenuSheet({ listing, onClose }: ListingMenuSheetProps) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const links = [
    ...(listing.missingFields.length === 0 ? [PREVIEW_LINK] : []),
    EDIT_LINK,
    ...(listing.state === 'draft' ? [] : MANAGEMENT_LINKS),
  ];

  return (
    <Sheet
      isOpen
      title={isDeleting ? strings.deleteTitle : getListingTitle(listing)}
      onClose={onClose}
    >
      {isDeleting ? (
        <ListingDeletion listing={listing} onClose={onClose} />
      ) : (
        <Column gap="none">
          {links.map(({ screen, icon, label }) => (
            <MenuRow
              hasChevron={false}
              key={screen}
              icon={icon}
              label={label}
              onPress={() => {
                onClose();
                navigation.navigate(screen, { listingId: listing.id });
              }}
            />
          ))}
          <MenuRow
            hasChevron={false}
            isDestructive
            icon="trash-can-outline"
            label={strings.delete}
            onPress={() => setIsDeleting(true)}
          />
        </Column>
      )}
    </Sheet>
  );
}

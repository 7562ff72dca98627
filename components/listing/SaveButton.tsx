import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui';
import { savedStrings } from '@/constants/strings/explore';
import { useSavedListing } from '@/hooks/listing/useSavedListing';

interface SaveButtonProps {
  listing: { id: string; title: string };
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ listing, style }: SaveButtonProps) {
  const { isSaved, toggleSaved } = useSavedListing(listing.id);
  return (
    <IconButton
      variant="overlay"
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accent' : undefined}
      label={(isSaved ? savedStrings.unsave : savedStrings.save)(listing.title)}
      onPress={toggleSaved}
      style={style}
    />
  );
}

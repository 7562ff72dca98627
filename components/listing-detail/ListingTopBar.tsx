import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { SaveButton } from '@/components/listing/SaveButton';
import { IconButton, Row, Text, useHeaderTopPadding } from '@/components/ui';
import { gradients } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { ListingDetail } from '@/services/api/generated';

const FADE = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

interface ListingTopBarProps {
  listing: ListingDetail;
  /** Turns the buttons that float over the gallery into a navy header with the title. */
  isSolid: boolean;
}

export function ListingTopBar({ listing, isSolid }: ListingTopBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useHeaderTopPadding();
  return (
    <Row justify="between" style={[styles.bar, { paddingTop }]}>
      {/* Keeps the light status bar readable over a pale photo. */}
      <LinearGradient colors={gradients.photoScrim} style={styles.scrim} />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, FADE, { opacity: isSolid ? 1 : 0 }]}
      />
      <IconButton
        icon="arrow-left"
        variant="overlay"
        label={commonStrings.back}
        onPress={() => navigation.goBack()}
      />
      {isSolid && (
        <Text variant="cardTitle" color="onHeader" numberOfLines={1} style={styles.title}>
          {listing.title}
        </Text>
      )}
      {!listing.isOwn && <SaveButton listing={listing} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  background: { backgroundColor: colors.header, pointerEvents: 'none' },
  title: { flex: 1, textAlign: 'center' },
}));

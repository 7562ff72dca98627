import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SaveButton } from '@/components/listing/SaveButton';
import { CompactText, IconButton, Row, Text, useHeaderTopPadding } from '@/components/ui';
import { gradients } from '@/constants/colors';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { ListingDetail } from '@/services/api/generated';

const FADE = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

interface ListingTopBarProps {
  /** Absent while the listing loads. */
  listing?: ListingDetail;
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
        <CompactText>
          <Text variant="subheading" color="onHeader" numberOfLines={1} style={styles.title}>
            {listing?.title}
          </Text>
        </CompactText>
      )}
      {listing && !listing.isOwn ? (
        <SaveButton listing={listing} />
      ) : (
        <View style={styles.spacer} />
      )}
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
  // As wide as the back button, which keeps the title centred.
  spacer: { width: MIN_TOUCH_TARGET },
  title: { flex: 1, textAlign: 'center' },
}));

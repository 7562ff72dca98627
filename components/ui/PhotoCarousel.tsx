import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Row } from './Layout';
import { Pager } from './Pager';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const MAX_DOT_COUNT = 5;

interface PhotoCarouselProps {
  urls: readonly string[];
  label: string;
  aspectRatio: number;
  /** Dots go with card-size images, and the counter with full-size ones. */
  indicator?: 'dots' | 'counter';
  onPressPhoto?: (index: number) => void;
}

export function PhotoCarousel({
  urls,
  label,
  aspectRatio,
  indicator = 'dots',
  onPressPhoto,
}: PhotoCarouselProps) {
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const dotCount = Math.min(urls.length, MAX_DOT_COUNT);
  const currentDot = Math.floor((currentIndex * dotCount) / urls.length);

  return (
    <View style={[styles.carousel, { aspectRatio }]}>
      <Pager
        urls={urls}
        onIndexChange={setCurrentIndex}
        renderPage={(url, index) => (
          <Pressable
            role={onPressPhoto ? 'button' : 'img'}
            aria-label={commonStrings.photoPosition(label, index + 1, urls.length)}
            onPress={() => onPressPhoto?.(index)}
            style={styles.photo}
          >
            <RemoteImage
              url={url}
              size={indicator === 'dots' ? 'card' : 'full'}
              style={styles.photo}
            />
          </Pressable>
        )}
      />
      {urls.length > 1 && indicator === 'dots' && (
        <Row gap="xs" style={styles.dots}>
          {Array.from({ length: dotCount }, (_, dot) => (
            <View key={dot} style={[styles.dot, dot === currentDot && styles.currentDot]} />
          ))}
        </Row>
      )}
      {urls.length > 1 && indicator === 'counter' && (
        <View aria-hidden style={styles.counter}>
          <Text variant="captionStrong" color="onHeader">
            {currentIndex + 1} / {urls.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  carousel: { backgroundColor: colors.skeleton },
  photo: { flex: 1 },
  dots: { position: 'absolute', bottom: 10, alignSelf: 'center', pointerEvents: 'none' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    opacity: 0.6,
    backgroundColor: colors.onHeader,
  },
  currentDot: { opacity: 1 },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    // Clears a panel with rounded corners that overlaps the bottom of the gallery.
    bottom: radius.sheet + spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));

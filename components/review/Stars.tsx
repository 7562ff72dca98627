import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { reviewFormStrings, reviewStrings } from '@/constants/strings/reviews';
import { pluralize } from '@/utils/text';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color="accentIcon" />;
}

export function Stars({ value }: { value: number }) {
  return (
    <Row accessible role="img" aria-label={reviewStrings.starsLabel(value)} gap="none">
      {STAR_VALUES.map((stars) => (
        <Star key={stars} isFilled={stars <= value} size={16} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  value: number | null;
  onChange: (stars: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps) {
  function selectStars(stars: number) {
    void selectionAsync();
    onChange(stars);
  }

  return (
    <Row role="radiogroup" aria-label={reviewFormStrings.rating} justify="center" gap="none">
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={pluralize(stars, 'star')}
          onPress={() => selectStars(stars)}
          style={styles.target}
        >
          <Star isFilled={stars <= (value ?? 0)} size={44} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ target: { padding: spacing.xs } });

import { useState } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/radius';
import { shadows } from '@/constants/shadows';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Row } from './Layout';
import { Text } from './Text';

const THUMB_SIZE = 26;

/** An absent bound is open. */
interface Bounds {
  min?: number;
  max?: number;
}

interface RangeSliderProps extends Bounds {
  label: string;
  /** The values that a bound can take, in ascending order and evenly spaced on the track. */
  stops: readonly number[];
  onChange: (bounds: Bounds) => void;
  formatValue: (value: number) => string;
}

/** Position 0 is an open minimum, the last position an open maximum, and the stops lie between. */
export function RangeSlider({ label, stops, min, max, onChange, formatValue }: RangeSliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const lastPosition = stops.length + 1;
  const findPosition = (value: number) => stops.filter((stop) => stop <= value).length;
  const minPosition = min === undefined ? 0 : findPosition(min);
  const maxPosition = max === undefined ? lastPosition : findPosition(max);
  const stepWidth = trackWidth / lastPosition;
  const formatBound = (value?: number) =>
    value === undefined ? commonStrings.anyValue : formatValue(value);

  function describeRange(): string {
    if (min === undefined)
      return max === undefined ? commonStrings.anyValue : commonStrings.upTo(formatValue(max));
    return max === undefined
      ? commonStrings.orMore(formatValue(min))
      : `${formatValue(min)} – ${formatValue(max)}`;
  }

  return (
    <View>
      <Row justify="between">
        <Text variant="cardTitle">{label}</Text>
        <Text variant="small" color="textSecondary">
          {describeRange()}
        </Text>
      </Row>
      <View
        style={styles.slider}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.track,
            styles.range,
            { left: minPosition * stepWidth, width: (maxPosition - minPosition) * stepWidth },
          ]}
        />
        <Thumb
          label={commonStrings.minimumOf(label)}
          valueText={formatBound(min)}
          position={minPosition}
          limits={[0, maxPosition - 1]}
          stepWidth={stepWidth}
          onMove={(position) => onChange({ min: stops[position - 1], max })}
        />
        <Thumb
          label={commonStrings.maximumOf(label)}
          valueText={formatBound(max)}
          position={maxPosition}
          limits={[minPosition + 1, lastPosition]}
          stepWidth={stepWidth}
          onMove={(position) => onChange({ min, max: stops[position - 1] })}
        />
      </View>
    </View>
  );
}

interface ThumbProps {
  label: string;
  valueText: string;
  position: number;
  limits: [number, number];
  stepWidth: number;
  onMove: (position: number) => void;
}

function Thumb({
  label,
  valueText,
  position,
  limits: [first, last],
  stepWidth,
  onMove,
}: ThumbProps) {
  const styles = useStyles();
  // The page coordinate of position 0, measured when a drag starts.
  const [originX, setOriginX] = useState(0);

  function moveTo(target: number) {
    const nextPosition = Math.min(Math.max(Math.round(target), first), last);
    if (nextPosition !== position) onMove(nextPosition);
  }

  return (
    <View
      accessible
      role="slider"
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={first}
      aria-valuemax={last}
      aria-valuenow={position}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => setOriginX(nativeEvent.pageX - position * stepWidth)}
      onResponderMove={({ nativeEvent }) => moveTo((nativeEvent.pageX - originX) / stepWidth)}
      style={[styles.thumbTarget, { left: position * stepWidth - MIN_TOUCH_TARGET / 2 }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: {
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.skeleton },
  range: { position: 'absolute', backgroundColor: colors.accent },
  thumbTarget: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    ...shadows.card,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.accentIcon,
    borderRadius: radius.full,
    backgroundColor: colors.onHeader,
  },
}));

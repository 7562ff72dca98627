import { View } from 'react-native';

import { radius } from '@/constants/radius';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Row } from './Layout';

interface StepIndicatorProps {
  stepCount: number;
  /** One-based. */
  currentStep: number;
}

export function StepIndicator({ stepCount, currentStep }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={commonStrings.stepPosition(currentStep, stepCount)}
      gap="xs"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.headerTrack },
  reached: { backgroundColor: colors.accent },
}));

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  Button,
  Column,
  FormBody,
  Notice,
  Row,
  Screen,
  StepIndicator,
  Text,
} from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { ListingWizard } from '@/hooks/listing-wizard/useListingWizard';
import { getStepNumber, WIZARD_STEPS } from '@/utils/wizardSteps';

interface WizardLayoutProps extends PropsWithChildren {
  wizard: ListingWizard;
  heading?: { title: string; subtitle: string };
  primaryButton: ReactNode;
  errorMessage?: string;
  onSaveAndClose: () => void;
}

/** The header, heading and bottom bar that every step shares. */
export function WizardLayout({
  wizard,
  heading = strings.steps[wizard.step],
  primaryButton,
  errorMessage,
  onSaveAndClose,
  children,
}: WizardLayoutProps) {
  const navigation = useNavigation();
  const { listing, isDraft, isSubmitted } = wizard;
  const stepNumber = getStepNumber(wizard.step);
  const saveAction = { label: commonStrings.save, onPress: onSaveAndClose };

  return (
    <Screen
      background="surface"
      offlineMessage={strings.offline}
      header={
        <BackHeader
          title={isDraft ? strings.newTitle : strings.editTitle}
          action={listing && !isSubmitted ? saveAction : undefined}
        >
          {isDraft && <StepIndicator stepCount={WIZARD_STEPS.length} currentStep={stepNumber} />}
        </BackHeader>
      }
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
          <Row gap="md">
            {wizard.previousStep && (
              <Button
                variant="outline"
                label={commonStrings.back}
                accessibilityLabel={strings.backTo(strings.steps[wizard.previousStep].name)}
                onPress={() => navigation.goBack()}
                style={styles.backButton}
              />
            )}
            <View style={styles.primaryButton}>{primaryButton}</View>
          </Row>
        </>
      }
    >
      <FormBody>
        <Column gap="xs">
          {isDraft && (
            <Text variant="small" color="textSecondary">
              {commonStrings.stepPosition(stepNumber, WIZARD_STEPS.length)}
            </Text>
          )}
          <Text role="heading" variant="title">
            {heading.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {heading.subtitle}
          </Text>
        </Column>
        {children}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { minWidth: '31%' },
  primaryButton: { flex: 1 },
});

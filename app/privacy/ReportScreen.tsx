import { Controller } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { BlockUserButton } from '@/components/privacy/BlockUserButton';
import {
  BackHeader,
  Column,
  FormBody,
  FormTextField,
  Notice,
  OptionList,
  Screen,
  Text,
} from '@/components/ui';
import { reportStrings as strings } from '@/constants/strings/privacy';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { REPORT_REASONS, useAbuseReport } from '@/hooks/privacy/useAbuseReport';

const MAX_DETAILS_LENGTH = 2000;
const REASON_OPTIONS = REPORT_REASONS.map((value) => ({ value, label: strings.reasons[value] }));

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>) {
  const { userId } = route.params;
  const { form, submit, discardDraft } = useAbuseReport(route.params);
  const { errors, dirtyFields, isSubmitting, isSubmitSuccessful } = form.formState;

  useSubmitSuccess(isSubmitSuccessful, strings.sent, navigation.goBack);

  return (
    <Screen
      background="surface"
      header={<BackHeader title={userId ? strings.userTitle : strings.listingTitle} />}
      footer={
        <SubmitFooter
          label={strings.submit}
          error={errors.root?.message ?? errors.reason?.message}
          isSubmitting={isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <FormBody>
        {userId !== undefined && <BlockUserButton userId={userId} />}
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {strings.heading}
          </Text>
          <Text variant="small" color="textSecondary">
            {strings.introduction}
          </Text>
        </Column>
        <Controller
          control={form.control}
          name="reason"
          render={({ field: { value, onChange } }) => (
            <OptionList
              variant="rows"
              label={strings.reason}
              options={REASON_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="details"
          label={strings.details}
          multiline
          maxLength={MAX_DETAILS_LENGTH}
          hasCounter
        />
        <Notice icon="phone-alert-outline" message={strings.emergency} />
      </FormBody>
      <DiscardChangesGuard
        hasChanges={Boolean(dirtyFields.details) && !isSubmitSuccessful}
        onDiscard={discardDraft}
      />
    </Screen>
  );
}

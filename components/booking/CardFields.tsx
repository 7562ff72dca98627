import { StyleSheet } from 'react-native';

import { Card, FormTextField, IconRow, Row } from '@/components/ui';
import { cardStrings } from '@/constants/strings/checkout';
import type { CardForm } from '@/hooks/booking/useCardForm';
import { formatCardNumber, formatCvc, formatExpiry } from '@/utils/cardForm';

export function CardFields({ form: { control, setFocus } }: { form: CardForm }) {
  const sharedProps = { control, isLabelHidden: true, inputMode: 'numeric' } as const;
  return (
    <Card title={cardStrings.title}>
      <FormTextField
        {...sharedProps}
        name="number"
        label={cardStrings.number}
        placeholder={cardStrings.number}
        icon="credit-card-outline"
        autoComplete="cc-number"
        format={formatCardNumber}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('expiry')}
      />
      <Row gap="md" style={styles.row}>
        <FormTextField
          {...sharedProps}
          name="expiry"
          label={cardStrings.expiry}
          placeholder={cardStrings.expiryPlaceholder}
          autoComplete="cc-exp"
          format={formatExpiry}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('cvc')}
          style={styles.field}
        />
        <FormTextField
          {...sharedProps}
          name="cvc"
          label={cardStrings.cvc}
          placeholder={cardStrings.cvcPlaceholder}
          autoComplete="cc-csc"
          format={formatCvc}
          returnKeyType="done"
          style={styles.field}
        />
      </Row>
      <IconRow icon="lock-outline" text={cardStrings.privacy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
});

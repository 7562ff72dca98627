import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { signInStrings } from '@/constants/strings/account';
import { legalDocuments, type LegalDocumentName } from '@/constants/strings/legal';

function DocumentLink({ name }: { name: LegalDocumentName }) {
  const navigation = useNavigation();
  return (
    <Text
      role="link"
      variant="caption"
      color="textSecondary"
      onPress={() => navigation.navigate('Legal', { document: name })}
      style={styles.link}
    >
      {legalDocuments[name].title}
    </Text>
  );
}

export function LegalConsent() {
  const [opening, conjunction, closing] = signInStrings.consent;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {opening}
      <DocumentLink name="terms" />
      {conjunction}
      <DocumentLink name="privacy" />
      {closing}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

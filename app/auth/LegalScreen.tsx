import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { BackHeader, Column, Screen, ScrollBody, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { legalDocuments } from '@/constants/strings/legal';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { title, summary, sections } = legalDocuments[route.params.document];
  return (
    <Screen background="surface" header={<BackHeader title={title} />}>
      <ScrollBody contentStyle={styles.body}>
        <Text>{summary}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <Column key={heading} gap="sm">
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textBody">
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl, paddingTop: spacing.xl } });

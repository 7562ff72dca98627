import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';

interface NoEarningsStateProps {
  title?: string;
  message?: string;
}

/** The empty state of a screen that is opened from Earnings. */
export function NoEarningsState({
  title = strings.emptyTitle,
  message = strings.emptyMessage,
}: NoEarningsStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={title}
      message={message}
      action={{ label: strings.backToEarnings, onPress: () => navigation.goBack() }}
    />
  );
}

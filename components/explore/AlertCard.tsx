import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, ThumbnailRow, Touchable } from '@/components/ui';
import { savedStrings } from '@/constants/strings/explore';
import { showErrorToast } from '@/hooks/toasts';
import type { AvailabilityAlertResponse } from '@/services/api/generated';
import { useDeleteAvailabilityAlertMutation } from '@/services/api/search';
import { formatTripDates } from '@/utils/dateSelection';

export function AlertCard({ alert }: { alert: AvailabilityAlertResponse }) {
  const navigation = useNavigation();
  const [deleteAlert, { isLoading }] = useDeleteAvailabilityAlertMutation();
  const { id, listingId, listingTitle, startDate, endDate } = alert;
  return (
    <Card padding="compact">
      <Row gap="xs">
        <Touchable
          role="link"
          onPress={() => navigation.navigate('ListingDetail', { listingId, startDate, endDate })}
          style={styles.link}
        >
          <ThumbnailRow
            imageUrl={alert.listingPhoto}
            title={listingTitle}
            subtitle={formatTripDates(alert)}
          />
        </Touchable>
        <IconButton
          icon="bell-off-outline"
          label={savedStrings.removeAlert(listingTitle)}
          disabled={isLoading}
          onPress={() => deleteAlert({ alertId: id }).unwrap().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
});

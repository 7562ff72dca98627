import { useNavigation } from '@react-navigation/native';

import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  IconCircle,
  Row,
  Text,
  Timeline,
} from '@/components/ui';
import { handoverStrings, lookupStrings } from '@/constants/strings/handovers';
import type { BookingLookupResult } from '@/services/api/generated';
import { formatWeekdayDateTime } from '@/utils/instants';

export function BookingLookupResultCard({ result }: { result: BookingLookupResult }) {
  const navigation = useNavigation();
  const { match, timeZone } = result;
  const formatInstant = (instant: string) => formatWeekdayDateTime(instant, timeZone);
  const time = formatInstant(result.instant);

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        {match ? (
          <Avatar name={match.renter.firstName} url={match.renter.avatarUrl} />
        ) : (
          <IconCircle icon="account-off-outline" />
        )}
        <Column fill gap="none">
          <Text role="heading" variant="subheading">
            {match ? lookupStrings.matchTitle(match.renter.firstName) : lookupStrings.nobodyTitle}
          </Text>
          <Text variant="small" color="textSecondary">
            {match ? time : lookupStrings.nobodyMessage(time)}
          </Text>
        </Column>
      </Row>
      {match && (
        <>
          <Divider />
          <Timeline
            items={[
              {
                title: lookupStrings.checkedIn,
                description: formatInstant(match.checkedInAt),
                isDone: true,
              },
              match.checkedOutAt
                ? {
                    title: lookupStrings.checkedOut,
                    description: formatInstant(match.checkedOutAt),
                    isDone: true,
                  }
                : { title: lookupStrings.notCheckedOut, description: lookupStrings.noCheckOut },
            ]}
          />
          <Button
            variant="outline"
            size="small"
            label={handoverStrings.viewTrip}
            onPress={() => navigation.navigate('TripDetail', { bookingId: match.bookingId })}
          />
        </>
      )}
    </Card>
  );
}

import type { PropsWithChildren } from 'react';

import { Card, Column, Text } from '@/components/ui';

interface HistoryCardProps extends PropsWithChildren {
  /** `YYYY-MM-DD` */
  date: string;
  /** Of the row above; undefined for the first row. */
  previousDate: string | undefined;
}

/** A row of a list that spans years. Its dates omit the year, so each year gets a heading. */
export function HistoryCard({ date, previousDate, children }: HistoryCardProps) {
  const year = date.slice(0, 'YYYY'.length);
  return (
    <Column gap="sm">
      {!previousDate?.startsWith(year) && (
        <Text role="heading" variant="cardTitle" color="textSecondary">
          {year}
        </Text>
      )}
      <Card>{children}</Card>
    </Column>
  );
}

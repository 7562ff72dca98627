import { useState } from 'react';

import { Card, ImageViewer, Notice, PhotoGrid, PhotoTile, Text } from '@/components/ui';
import { disputeStrings } from '@/constants/strings/disputes';
import type { DisputeStatementItem } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

import type { DisputeProps } from './DisputeStatusBadge';

export function StatementCard({
  booking,
  dispute,
  statement,
}: DisputeProps & { statement: DisputeStatementItem }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isOwn = statement.authorRole === booking.role;
  const title = isOwn ? disputeStrings.yourSide : disputeStrings.sideOf(statement.authorName);
  const claimedAmount =
    statement.authorRole === dispute.reporterRole ? dispute.claimedAmount : null;
  const urls = statement.photos.map((photo) => photo.url);

  return (
    <Card title={title}>
      <Text color="textBody">{statement.text}</Text>
      {urls.length > 0 && (
        <PhotoGrid columnCount={3}>
          {urls.map((url, index) => (
            <PhotoTile
              key={url}
              url={url}
              label={disputeStrings.statementPhoto(title, index + 1)}
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </PhotoGrid>
      )}
      {claimedAmount !== null && (
        <Notice
          icon="cash"
          message={isOwn ? disputeStrings.ownClaim : disputeStrings.claim(statement.authorName)}
          value={formatMoney(claimedAmount, booking.currency)}
        />
      )}
      <ImageViewer urls={urls} index={openIndex} onClose={() => setOpenIndex(null)} />
    </Card>
  );
}

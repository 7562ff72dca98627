import { Fragment, type ReactNode } from 'react';

import { Card, Divider } from '@/components/ui';

interface RecentRowsCardProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  seeAllLabel: string;
  onSeeAll: () => void;
}

/** The first rows of a longer list. It renders nothing without items. */
export function RecentRowsCard<Item extends { id: string }>({
  title,
  items,
  renderItem,
  seeAllLabel,
  onSeeAll,
}: RecentRowsCardProps<Item>) {
  if (items.length === 0) return null;
  return (
    <Card title={title} action={{ label: seeAllLabel, onPress: onSeeAll }}>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
    </Card>
  );
}

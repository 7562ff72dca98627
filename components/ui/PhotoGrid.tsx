import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHOTO_ASPECT_RATIO } from './PhotoTile';
import { CompactText } from './Text';

const CELL_PADDING = 5;

export function PhotoGrid({
  columnCount = 2,
  children,
}: PropsWithChildren<{ columnCount?: number }>) {
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View
          key={cell.key}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <View style={styles.content}>
            <CompactText>{cell}</CompactText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  content: { aspectRatio: PHOTO_ASPECT_RATIO },
});

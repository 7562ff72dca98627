import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

interface PagerProps {
  urls: readonly string[];
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPage: (url: string, index: number) => ReactElement;
}

/** A horizontal list of photos that fills its parent and stops on each one. */
export function Pager({ urls, initialIndex = 0, onIndexChange, renderPage }: PagerProps) {
  const windowSize = useWindowDimensions();
  // The window's size is the estimate until the first layout.
  const [pageSize, setPageSize] = useState({ width: windowSize.width, height: windowSize.height });

  // The list starts again when it is recycled for other photos, or its initial offset is corrected.
  const listKey = `${urls[0]} ${initialIndex * pageSize.width}`;
  const reportInitialIndex = useEffectEvent(() => onIndexChange(initialIndex));
  useEffect(() => reportInitialIndex(), [listKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    onIndexChange(Math.min(Math.max(index, 0), urls.length - 1));
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another one can report an empty layout.
        if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
      }}
    >
      <FlatList
        key={listKey}
        horizontal
        pagingEnabled
        data={urls}
        keyExtractor={(url) => url}
        renderItem={({ item, index }) => <View style={pageSize}>{renderPage(item, index)}</View>}
        getItemLayout={(_urls, index) => ({
          length: pageSize.width,
          offset: pageSize.width * index,
          index,
        })}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

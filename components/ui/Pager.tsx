import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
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
  const [pageSize, setPageSize] = useState<{ width: number; height: number }>();
  const initialUrl = urls[initialIndex];
  const firstUrl = urls[0];

  // The list starts again at `initialIndex` when it is recycled for other photos.
  const reportInitialIndex = useEffectEvent(() => onIndexChange(initialIndex));
  useEffect(() => reportInitialIndex(), [firstUrl]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width);
    onIndexChange(Math.min(Math.max(index, 0), urls.length - 1));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another one can report an empty layout.
        if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
      }}
    >
      {pageSize ? (
        <FlatList
          key={firstUrl}
          horizontal
          pagingEnabled
          data={urls}
          extraData={pageSize}
          keyExtractor={(url) => url}
          renderItem={({ item, index }) => <View style={pageSize}>{renderPage(item, index)}</View>}
          getItemLayout={(_urls, index) => ({
            length: pageSize.width,
            offset: pageSize.width * index,
            index,
          })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={handleScroll}
        />
      ) : (
        initialUrl !== undefined && renderPage(initialUrl, initialIndex)
      )}
    </View>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineEntry } from '@/components/chat/timeline';

const AT_END_DISTANCE = 40;

/** Keeps the latest message in view, unless the user has scrolled back to read. */
export function useChatScroll(entries: TimelineEntry[]) {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const isAtEndRef = useRef(true);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  // Sending from further up the history returns to the end, where the new message is.
  const lastEntry = entries.at(-1);
  const sendingEntryId = lastEntry?.status === 'sending' ? lastEntry.id : null;
  useEffect(() => {
    if (sendingEntryId) listRef.current?.scrollToEnd();
  }, [sendingEntryId]);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEndRef.current = distanceToEnd < AT_END_DISTANCE;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height);
  }

  /** Call when the list's height changes: for the keyboard, the offline banner or a longer draft. */
  function keepEndVisible() {
    if (isAtEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function scrollToEnd() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  return { listRef, isFarFromEnd, trackScroll, keepEndVisible, scrollToEnd };
}

import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Offset } from './viewport';

const TAP_TOLERANCE = 4;
const NO_OFFSET: Offset = { x: 0, y: 0 };

interface DragOptions {
  isEnabled: boolean;
  onDragEnd: (offset: Offset) => void;
  /** Receives the position within the view. */
  onTap?: (position: Offset) => void;
}

/** Returns a view's responder props, and the offset of the drag that is in progress. */
export function useDrag({ isEnabled, onDragEnd, onTap }: DragOptions) {
  const [start, setStart] = useState(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);

  function measureOffset({ nativeEvent }: GestureResponderEvent): Offset {
    return { x: nativeEvent.pageX - start.x, y: nativeEvent.pageY - start.y };
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => isEnabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => setStart({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
    onResponderMove: (event) => setOffset(measureOffset(event)),
    onResponderTerminate: () => setOffset(NO_OFFSET),
    onResponderRelease: (event) => {
      setOffset(NO_OFFSET);
      if (Math.hypot(offset.x, offset.y) > TAP_TOLERANCE) onDragEnd(offset);
      else onTap?.({ x: event.nativeEvent.locationX, y: event.nativeEvent.locationY });
    },
  };

  return { offset, responderProps };
}

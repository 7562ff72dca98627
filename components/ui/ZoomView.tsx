import { useState, type PropsWithChildren } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM_SCALE = 4;

/** Lets the user pinch and drag content that fills the window. Only iOS's scroll view can zoom. */
export function ZoomView({ children }: PropsWithChildren) {
  if (Platform.OS === 'android') return <GestureZoomView>{children}</GestureZoomView>;
  return (
    <ScrollView
      tabIndex={0}
      centerContent
      maximumZoomScale={MAX_ZOOM_SCALE}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

function GestureZoomView({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  /** Keeps the edges of the enlarged content at or beyond those of the window. */
  function moveContent(deltaX: number, deltaY: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offset.set({
      x: clamp(offset.get().x + deltaX, -width * overflow, width * overflow),
      y: clamp(offset.get().y + deltaY, -height * overflow, height * overflow),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE));
      moveContent(0, 0);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  // At the normal size, a drag belongs to the pager around this view.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

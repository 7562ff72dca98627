import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/spacing';

import type { CardForm } from './useCardForm';

/** Scrolls the card form into view after each failed attempt. */
export function useCardErrorScroll({ hasErrors, submitCount }: CardForm) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const cardOffset = useRef(0);

  useEffect(() => {
    if (hasErrors) scrollRef.current?.scrollTo({ y: cardOffset.current - spacing.md });
  }, [hasErrors, submitCount]);

  function recordCardLayout({ nativeEvent }: LayoutChangeEvent) {
    cardOffset.current = nativeEvent.layout.y;
  }

  return { scrollRef, recordCardLayout };
}

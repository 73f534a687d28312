import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { FieldRegistry } from './FieldRegistry';

interface FieldScrolling {
  fieldRegistry: FieldRegistry;
  /** For the view that holds all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Connects a `FieldRegistry` to a scroll view. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldRegistry] = useState(() => new FieldRegistry(scrollViewRef, contentRef));

  return {
    fieldRegistry,
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll(event) {
        fieldRegistry.viewport.top = event.nativeEvent.contentOffset.y;
      },
      // The keyboard shrinks the scroll view, so this also runs when the keyboard opens.
      onLayout(event) {
        fieldRegistry.viewport.height = event.nativeEvent.layout.height;
        void fieldRegistry.revealFocusedInput();
      },
    },
  };
}

import { type ReactElement, type RefObject, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps } from 'react-native';

import { SPACING } from './theme';

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps the focused field in view when the keyboard shrinks the viewport. iOS does not for a multiline field. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const focusedField = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedField(): void {
    focusedField.current?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        const hiddenHeight = fieldTop + fieldHeight + SPACING.xl - (top + height);
        // A field that is taller than the viewport keeps its first line visible.
        const distance = Math.min(hiddenHeight, fieldTop - top);
        if (distance > 0) {
          scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
        }
      });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={scrollToFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onFocus={(event) => {
        // The event of a sheet's field would also reach the screen that renders the sheet.
        event.stopPropagation();
        focusedField.current = event.target;
      }}
      onBlur={() => {
        focusedField.current = null;
      }}
    />
  );
}

import { memo, useRef, type ComponentRef } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { SPACE } from '../../constants/layout';

type Props = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle'
>;

/** Scrolls, and brings the focused field back when the keyboard takes its room. */
function FieldScroller(props: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);

  function revealFocusedField() {
    const field = TextInput.State.currentlyFocusedInput();
    const frame = scroller.current?.getNativeScrollRef();
    field?.measureInWindow?.((_x, fieldTop, _width, fieldHeight) =>
      frame?.measureInWindow((_left, top, _across, height) => {
        const hidden = fieldTop + fieldHeight + SPACE.xxl - (top + height);
        if (hidden > 0) {
          scroller.current?.scrollTo({ y: scrolled.current + hidden });
        }
      }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        scrolled.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}

export default memo(FieldScroller);

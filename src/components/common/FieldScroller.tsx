import { memo, useMemo, useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ViewportContext } from '../../hooks/useKeepInView';
import type { Measurable, Viewport } from '../../hooks/useKeepInView';

type Props = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle' | 'onScroll'
>;

/** A scroll view that the fields inside it can ask to show them. */
function FieldScroller({ children, onScroll, ...looks }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);
  const followed = useRef<Measurable>(null);
  const revealing = useRef(false);

  const viewport = useMemo((): Viewport => {
    function scrollTo(view: Measurable) {
      const frame = scroller.current?.getNativeScrollRef();
      frame?.measureInWindow((_left, top, _across, height) =>
        view.measureInWindow((_x, viewTop, _width, viewHeight) => {
          const toTop = viewTop - top - SPACE.lg;
          const toBottom = viewTop + viewHeight + SPACE.lg - (top + height);
          const distance = Math.min(toTop, Math.max(toBottom, 0));
          if (distance !== 0) {
            scroller.current?.scrollTo({ y: scrolled.current + distance });
          }
        }),
      );
    }
    return {
      reveal(view) {
        if (!revealing.current) {
          revealing.current = true;
          Promise.resolve().then(() => {
            revealing.current = false;
            scrollTo(view);
          });
        }
      },
      follow(view) {
        followed.current = view;
        return () => {
          followed.current =
            followed.current === view ? null : followed.current;
        };
      },
    };
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrolled.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={() => followed.current && viewport.reveal(followed.current)}
      {...looks}
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </ScrollView>
  );
}

export default memo(FieldScroller);

import { memo, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/layout';

/** A finger that moves this far sideways is swiping, and this far down is scrolling. */
const SLOP = 14;
/** How far a swipe must go, counting where its speed would carry it. */
const TURNING_DISTANCE = 60;
const COAST_SECONDS = 0.1;
/** The share of the finger's movement that the page follows. */
const GIVE = 0.4;
const ENTRY_OFFSET = 40;

interface Props {
  /** 1 for the next period, -1 for the one before. */
  onTurn(count: number): void;
  /** Told which way a swipe has set off. */
  onBegin?(count: number): void;
  children: ReactNode;
}

function SwipeArea({ onTurn, onBegin, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: ({ velocityX }) => onBegin?.(velocityX > 0 ? -1 : 1),
    onUpdate: ({ translationX }) => shift.setValue(translationX * GIVE),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      if (!canceled && Math.abs(reach) > TURNING_DISTANCE) {
        const count = -Math.sign(reach);
        onTurn(count);
        shift.setValue(count * ENTRY_OFFSET);
      }
      Animated.timing(shift, {
        toValue: 0,
        duration: 140,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.page}>
        <Animated.View
          style={[styles.page, { transform: [{ translateX: shift }] }]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memo(SwipeArea);

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md },
});

import { render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { ReducedMotionContext, useSheetMotion } from './useSheetMotion';

jest.useFakeTimers();

function Panel() {
  const { motion } = useSheetMotion(jest.fn());
  return <Animated.View aria-label="Sheet" style={motion} />;
}

test.each([
  ['rises from below', false, 96],
  ['starts in place when the device asks for less motion', true, 0],
])('a sheet %s', (_, reduced, translateY) => {
  render(
    <ReducedMotionContext value={reduced}>
      <Panel />
    </ReducedMotionContext>,
  );
  expect(screen.getByLabelText('Sheet')).toHaveStyle({
    transform: [{ translateY }],
  });
});

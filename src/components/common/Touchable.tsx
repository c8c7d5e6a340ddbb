import { memo } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../../constants/layout';
import { useShieldOnceGone } from '../../hooks/tapShield';

/** A browser waits 50 ms before a press begins; a phone does not. */
const AT_ONCE = Platform.select({ web: { delayPressIn: 0 } });

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

function Touchable({
  role = 'button',
  style,
  disabled,
  onPressIn,
  ...rest
}: Props) {
  const noteTap = useShieldOnceGone();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...AT_ONCE}
      onPressIn={event => {
        noteTap(event);
        onPressIn?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.held,
        disabled && styles.unavailable,
      ]}
      {...rest}
    />
  );
}

export default memo(Touchable);

const styles = StyleSheet.create({
  held: { opacity: PRESSED_OPACITY },
  unavailable: { opacity: 0.4 },
});

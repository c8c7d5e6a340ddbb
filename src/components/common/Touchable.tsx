import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../../constants/layout';
import { useShieldOnceGone } from '../../hooks/tapShield';

type Props = Omit<PressableProps, 'style' | 'onPressIn'> & {
  style?: StyleProp<ViewStyle>;
};

function Touchable({ role = 'button', style, disabled, ...rest }: Props) {
  const noteTap = useShieldOnceGone();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={noteTap}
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

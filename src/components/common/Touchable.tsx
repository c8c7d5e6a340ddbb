import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../../constants/layout';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

function Touchable({ role = 'button', style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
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

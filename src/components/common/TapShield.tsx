import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import { useShieldedTap } from '../../hooks/tapShield';

/** Takes the second half of a double tap. The rest of the screen stays live. */
function TapShield() {
  const tap = useShieldedTap();
  return tap ? (
    <View style={[StyleSheet.absoluteFill, styles.bounds]}>
      <View
        collapsable={false}
        style={[styles.spot, { left: tap.x, top: tap.y }]}
      />
    </View>
  ) : null;
}

export default memo(TapShield);

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden', pointerEvents: 'box-none' },
  spot: {
    position: 'absolute',
    width: SIZE.touch * 2,
    height: SIZE.touch * 2,
    margin: -SIZE.touch,
    userSelect: 'none',
  },
});

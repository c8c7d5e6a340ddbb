import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCellStyles } from '../calendar/cellStyles';

/** Covers its parent with the month's "not shared" stripes. */
function Hatch() {
  return <View style={[useCellStyles().hatched, styles.cover]} />;
}

export default memo(Hatch);

const styles = StyleSheet.create({
  cover: { inset: 0, margin: 0, borderRadius: 0, boxShadow: [] },
});

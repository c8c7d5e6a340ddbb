import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { counted } from '../../domain/words';
import type { Duty } from '../../types/records/rota';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  guidance: string;
  /** What the last tap or drag put a duty in place of. */
  replaced: readonly Duty[];
  onKeepBoth(): void;
}

/** Says what to do next or, after a replacement, offers a second shift instead. */
function PaintHint({ guidance, replaced, onKeepBoth }: Props) {
  const [first, second] = replaced;
  const lost = second ? counted(replaced.length, 'shift') : first?.dutyName;
  return (
    <View style={styles.line}>
      <Text
        aria-live="polite"
        variant="detail"
        tone="quiet"
        numberOfLines={2}
        maxFontSizeMultiplier={GROWTH.large}
        style={styles.words}
      >
        {lost ? `Replaced ${lost}.` : guidance}
      </Text>
      {!!lost && (
        <Touchable onPress={() => onKeepBoth()} style={styles.offer}>
          <Text
            variant="detailStrong"
            tone="link"
            maxFontSizeMultiplier={GROWTH.large}
          >
            Keep both
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export default memo(PaintHint);

const styles = StyleSheet.create({
  line: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
  },
  words: { flex: 1, paddingVertical: SPACE.xs },
  offer: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
});

import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SHIFT_TONES, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { rememberBy } from '../../domain/remember';
import type { CellFormat } from '../../hooks/useCellFormat';
import type { ShiftType } from '../../types/records/rota';

interface Props {
  type: ShiftType;
  name: string;
  /** The lines under the name. */
  lines: string;
  /** The type's letter, or "+2". */
  corner: string;
  format: CellFormat;
}

/** A shift in a month cell. Its two texts are also its coloured tile, which saves a view. */
function ShiftFace({ type, name, lines, corner, format }: Props) {
  const { large, growth } = format;
  const styles = (large ? largeStyles : smallStyles)(SHIFT_TONES[type]);
  return (
    <>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={growth}
        style={styles.name}
      >
        {name}
      </Text>
      <Text maxFontSizeMultiplier={growth} style={styles.lines}>
        {lines}
      </Text>
      {corner !== '' && (
        <Text maxFontSizeMultiplier={growth} style={styles.corner}>
          {corner}
        </Text>
      )}
    </>
  );
}

export default memo(ShiftFace);

function faceStyles({ ink, fill }: Tone, large: boolean) {
  const strong = large ? TYPE.detailStrong : TYPE.cellStrong;
  const inset = large ? SPACE.sm : 3;
  const tile = { paddingLeft: inset, color: ink, backgroundColor: fill };
  return StyleSheet.create({
    name: {
      ...strong,
      ...tile,
      marginTop: 1,
      paddingTop: inset,
      borderTopLeftRadius: RADIUS.cell,
      borderTopRightRadius: RADIUS.cell,
      letterSpacing: large ? 0 : -0.2,
    },
    lines: {
      ...(large ? TYPE.detail : TYPE.cell),
      ...tile,
      flex: 1,
      overflow: 'hidden',
      borderBottomLeftRadius: RADIUS.cell,
      borderBottomRightRadius: RADIUS.cell,
    },
    corner: {
      ...strong,
      position: 'absolute',
      right: inset,
      bottom: inset - 1,
      color: ink,
    },
  });
}

const smallStyles = rememberBy((tone: Tone) => faceStyles(tone, false));
const largeStyles = rememberBy((tone: Tone) => faceStyles(tone, true));

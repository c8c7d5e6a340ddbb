import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { dutyHours, dutyTitle } from '../../domain/shifts/dutyWords';
import { shiftAloud, stageInWords } from '../../domain/today/outlookWords';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import ListRow from '../common/ListRow';
import ShiftTile from '../common/ShiftTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import type { OutlookProps } from './LeadingShift';

interface Props extends OutlookProps {
  /** A slim strip for the header, in place of a card's row. */
  onHeader?: boolean;
}

function FurtherShift({ entry, today, clock, onOpen, onHeader }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const { shift } = entry;
  const Icon = SHIFT_ICONS[shift.type];
  const stage = stageInWords(entry, today);
  const hours = dutyHours(shift, clock);
  const aloud = shiftAloud(entry, today, clock);
  const open = () => onOpen(shift.date);
  return onHeader ? (
    <Touchable aria-label={aloud} onPress={open} style={styles.glass}>
      <Icon size={SIZE.icon} color={palette.tabOn} />
      <View style={styles.words}>
        <Text variant="detailStrong" tone="onHeader">
          {stage}
        </Text>
        <Text
          variant="detail"
          tone="onHeader"
          style={styles.duty}
        >{`${dutyTitle(shift)} · ${hours}`}</Text>
      </View>
      <ChevronRight size={SIZE.iconSmall} color={palette.onHeader} />
    </Touchable>
  ) : (
    <ListRow
      title={dutyTitle(shift)}
      detail={`${stage} · ${hours}`}
      label={aloud}
      leading={<ShiftTile type={shift.type} />}
      onPress={open}
    />
  );
}

export default memo(FurtherShift);

const useStyles = themedStyles(palette => ({
  glass: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.headerGlass,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
  },
  duty: { flexShrink: 1 },
}));

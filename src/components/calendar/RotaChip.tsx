import { memo } from 'react';
import type { LayoutRectangle } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { rotaName } from '../../domain/shifts/dutyWords';
import { themedStyles } from '../../hooks/useTheme';
import type { Person, RotaId } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import { BUTTON_IS_ON } from '../common/Chip';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  /** `null` is the user. */
  person: Person | null;
  shown: boolean;
  onPressIn(personId: RotaId): void;
  onPress(personId: RotaId): void;
  onPlaced(personId: RotaId, place: LayoutRectangle): void;
}

function RotaChip({ person, shown, onPressIn, onPress, onPlaced }: Props) {
  const styles = useStyles();
  const personId = person?.id ?? null;
  return (
    <Touchable
      {...{ [BUTTON_IS_ON]: shown }}
      onPressIn={() => onPressIn(personId)}
      onPress={() => onPress(personId)}
      onLayout={event => onPlaced(personId, event.nativeEvent.layout)}
      style={[styles.pill, shown && styles.litPill]}
    >
      <Avatar person={person} />
      <Text
        variant="detailStrong"
        tone="onHeader"
        numberOfLines={1}
        style={[styles.name, shown && styles.litName]}
      >
        {person?.name ?? rotaName()}
      </Text>
    </Touchable>
  );
}

export default memo(RotaChip);

const useStyles = themedStyles(palette => ({
  pill: {
    maxWidth: 180,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 7,
    paddingRight: 11,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerGlass,
  },
  litPill: { backgroundColor: palette.onHeader },
  name: { flexShrink: 1 },
  litName: { color: palette.header },
}));

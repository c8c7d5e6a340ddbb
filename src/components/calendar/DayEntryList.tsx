import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import type { DayEntry } from '../../types/calendar';
import type { RotaShift } from '../../types/rota';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import Section from '../common/Section';
import ShiftTile from '../common/ShiftTile';

interface Props {
  /** Left out under the calendar's caption, which heads it instead. */
  title?: string;
  entries: readonly DayEntry[];
  onPressShift(shift: RotaShift): void;
}

function DayEntryList({ title, entries, onPressShift }: Props) {
  if (entries.length === 0) {
    return null;
  }
  const card = (
    <Card divided>
      {entries.map(({ key, person, shift, note, ...words }) => (
        <ListRow
          key={key}
          {...words}
          leading={<Avatar person={person} />}
          trailing={shift && <ShiftTile type={shift.type} />}
          chevron={false}
          onPress={shift && (() => onPressShift(shift))}
        >
          {!!note && (
            <Pill icon={TriangleAlert} label={note} tone={TONES.orange} />
          )}
        </ListRow>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

export default memo(DayEntryList);

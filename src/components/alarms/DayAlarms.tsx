import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { selectTimesOn } from '../../store/selectors/alarms';
import { selectClock } from '../../store/selectors/surroundings';
import type { Day } from '../../types/days';
import Card from '../common/Card';
import Section from '../common/Section';
import ShiftTimesRow from './ShiftTimesRow';

interface Props {
  day: Day;
  /** Closes the sheet that this is in, before another screen opens. */
  onLeave(): void;
}

/** The planned times of the user's own shifts on a day. */
function DayAlarms({ day, onLeave }: Props) {
  const navigation = useNavigation();
  const clock = useAppSelector(selectClock);
  const rows = useAppSelector(state => selectTimesOn(state, day));
  if (rows.length === 0) {
    return null;
  }
  const open = () => {
    onLeave();
    navigation.navigate('Alarms');
  };
  return (
    <Section title="Before work">
      <Card divided>
        {rows.map(row => (
          <ShiftTimesRow
            key={row.shift.id}
            {...row}
            clock={clock}
            onPress={open}
          />
        ))}
      </Card>
    </Section>
  );
}

export default memo(DayAlarms);

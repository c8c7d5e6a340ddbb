import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { dayOfMonth, yearOf } from '../../domain/days';
import {
  distanceInWords,
  longDay,
  longDayWithYear,
} from '../../domain/dayWords';
import type { Payday } from '../../domain/paydays/paydays';
import type { Day } from '../../types/days';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

interface Props {
  payday: Payday;
  today: Day;
  soonest: boolean;
  onPress(payday: Payday): void;
}

function PaydayRow({ payday, today, soonest, onPress }: Props) {
  const { date, reason } = payday;
  const when =
    yearOf(date) === yearOf(today) ? longDay(date) : longDayWithYear(date);
  const notes = [soonest && distanceInWords(date, today), reason].filter(
    Boolean,
  );
  return (
    <ListRow
      title={when}
      detail={notes.join(' · ').replace(/^./, first => first.toUpperCase())}
      label={`${[when, ...notes].join(', ')}. Move`}
      leading={
        <IconTile
          letter={`${dayOfMonth(date)}`}
          tone={soonest ? TONES.coin : TONES.amber}
        />
      }
      trailing={
        <Text variant="detailStrong" tone="link">
          Move
        </Text>
      }
      chevron={false}
      onPress={() => onPress(payday)}
    />
  );
}

export default memo(PaydayRow);

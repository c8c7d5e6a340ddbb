import { memo, type ReactNode } from 'react';
import { TONES } from '../../constants/colors';
import { dayAndMonth } from '../../domain/dayWords';
import type { ImportPlan } from '../../domain/rotaCode/importPlan';
import {
  arrivalInWords,
  differenceInWords,
  type DayWording,
} from '../../domain/rotaCode/importWords';
import type { Replacement } from '../../domain/rotaCode/replacement';
import { counted } from '../../domain/words';
import type { ClockStyle } from '../../types/conventions';
import type { Day, DayRange } from '../../types/days';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import ShiftTile from '../common/ShiftTile';
import ShortList from '../common/ShortList';
import ImportNotices from './ImportNotices';

interface Props {
  plan: ImportPlan;
  range: DayRange;
  today: Day;
  clock: ClockStyle;
  /** The questions about a new sender. */
  children?: ReactNode;
}

function dayRow({ date, after }: Replacement, wording: DayWording) {
  return (
    <ListRow
      key={date}
      {...wording}
      leading={<ShiftTile type={after[0]?.type ?? 'off'} />}
    />
  );
}

function ImportPreview({ plan, range, today, clock, children }: Props) {
  const { person, differences, arrivals } = plan;
  return (
    <>
      <Card divided>
        <ListRow
          title={person.name}
          detail={`${dayAndMonth(range.from, range.to)} to ${dayAndMonth(range.to, today)}`}
          leading={<Avatar person={person} size={40} />}
          trailing={
            plan.sender === 'new' ? (
              <Pill label="New" tone={TONES.green} />
            ) : (
              <Pill label="Update" tone={TONES.violet} />
            )
          }
        />
      </Card>
      <ImportNotices plan={plan} range={range} />
      {children}
      <ShortList
        title={counted(differences.length, 'change')}
        items={differences}
        rowFor={day => dayRow(day, differenceInWords(day, range, clock))}
      />
      <ShortList
        title="New shifts"
        items={arrivals}
        rowFor={day => dayRow(day, arrivalInWords(day, range, clock))}
      />
      {differences.length + arrivals.length === 0 && (
        <Banner
          message={
            plan.changes.length === 0
              ? 'You have already imported this code, so nothing will change.'
              : 'No shifts change. The days without one count as free.'
          }
        />
      )}
    </>
  );
}

export default memo(ImportPreview);

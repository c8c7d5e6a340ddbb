import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { selectDuesOn } from '../../store/selectors/money';
import type { Day } from '../../types/days';
import Card from '../common/Card';
import Section from '../common/Section';
import DueRow from './DueRow';

interface Props {
  day: Day;
  /** Runs before a bill opens. */
  onLeave?(): void;
}

function DayBills({ day, onLeave }: Props) {
  const dues = useAppSelector(state => selectDuesOn(state, day));
  return dues.length === 0 ? null : (
    <Section title="Bills">
      <Card divided>
        {dues.map(due => (
          <DueRow key={due.id} undated due={due} onLeave={onLeave} />
        ))}
      </Card>
    </Section>
  );
}

export default memo(DayBills);

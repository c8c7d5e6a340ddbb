import { memo, useState } from 'react';
import type { Replacement } from '../../domain/rotaCode/replacement';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import ShiftTile from '../common/ShiftTile';

const SHOWN_AT_FIRST = 10;

interface Props {
  title: string;
  days: readonly Replacement[];
  inWords(day: Replacement): string;
}

/** A line for each day that an import touches. */
function DayLines({ title, days, inWords }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? days : days.slice(0, SHOWN_AT_FIRST);
  if (days.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card divided>
        {shown.map(day => (
          <ListRow
            key={day.date}
            title={inWords(day)}
            leading={<ShiftTile type={day.after[0]?.type ?? 'off'} size={32} />}
          />
        ))}
      </Card>
      {shown.length < days.length && (
        <Button
          variant="ghost"
          compact
          label={`Show all ${days.length} days`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Section>
  );
}

export default memo(DayLines);

import { memo, useState } from 'react';
import { comingPaydays, movesWith } from '../../domain/paydays/handMoves';
import type { Payday } from '../../domain/paydays/paydays';
import type { PayForm } from '../../hooks/usePayForm';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import TopicTile from '../common/TopicTile';
import MovePaydaySheet from './MovePaydaySheet';
import PaydayRow from './PaydayRow';

interface Props {
  form: PayForm;
}

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 9;

function PaydayPreview({ form: { schedule, today, set } }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [moving, setMoving] = useState<Payday>();
  const paydays = schedule ? comingPaydays(schedule, today, shown) : [];
  const soonest = paydays.find(({ date }) => date >= today);
  return (
    <Section title="Next paydays">
      <Card divided>
        {paydays.map(payday => (
          <PaydayRow
            key={payday.usual}
            payday={payday}
            today={today}
            soonest={payday === soonest}
            onPress={setMoving}
          />
        ))}
        {schedule ? (
          <Button
            compact
            variant="ghost"
            label="Show more paydays"
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        ) : (
          <ListRow
            title="Choose your day to see them"
            detail="You can move any that come early or late."
            leading={<TopicTile topic="paydays" />}
          />
        )}
      </Card>
      {schedule && moving && (
        <MovePaydaySheet
          payday={moving}
          onClose={() => setMoving(undefined)}
          onMove={date => {
            setMoving(undefined);
            set('handMoves', movesWith(schedule, moving, date));
          }}
        />
      )}
    </Section>
  );
}

export default memo(PaydayPreview);

import { memo, useState } from 'react';
import { comingPaydays, movesWith } from '../../domain/paydays/handMoves';
import type { Payday } from '../../domain/paydays/paydays';
import type { Day } from '../../types/days';
import type { PayRule } from '../../types/records/pay';
import Button from '../common/Button';
import Card from '../common/Card';
import MovePaydaySheet from './MovePaydaySheet';
import PaydayRow from './PaydayRow';

interface Props {
  schedule: PayRule;
  today: Day;
  onMove(handMoves: PayRule['handMoves']): void;
}

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 9;

function PaydayPreview({ schedule, today, onMove }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [moving, setMoving] = useState<Payday>();
  const paydays = comingPaydays(schedule, today, shown);
  const soonest = paydays.find(({ date }) => date >= today);
  return (
    <>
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
      </Card>
      <Button
        compact
        variant="ghost"
        label="Show more paydays"
        onPress={() => setShown(shown + SHOWN_PER_TAP)}
      />
      {moving && (
        <MovePaydaySheet
          payday={moving}
          onClose={() => setMoving(undefined)}
          onMove={date => {
            setMoving(undefined);
            onMove(movesWith(schedule, moving, date));
          }}
        />
      )}
    </>
  );
}

export default memo(PaydayPreview);

import { memo } from 'react';
import { readWeeks } from '../../domain/counts';
import { shortDay } from '../../domain/dayWords';
import type { Day } from '../../types/days';
import { NAME_LIMIT } from '../../types/records/fields';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Stepper from '../common/Stepper';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import TextField from '../common/TextField';

const MOST_WEEKS = 12;

interface Props {
  value: { showTimes: boolean; weeks: number; name: string };
  lastDay: Day;
  onChange(changed: Partial<Props['value']>): void;
}

function ShareOptions({ value, lastDay, onChange }: Props) {
  return (
    <>
      <Card divided>
        <SwitchRow
          label="Show times"
          detail="Duty names and places are never shared"
          value={value.showTimes}
          onChange={showTimes => onChange({ showTimes })}
        />
      </Card>
      <Columns>
        <TextField
          label="Your name"
          placeholder="Optional"
          maxLength={NAME_LIMIT}
          autoCapitalize="words"
          autoComplete="given-name"
          value={value.name}
          onChange={name => onChange({ name })}
        />
        <Stepper
          label="Weeks"
          read={readWeeks}
          min={1}
          max={MOST_WEEKS}
          value={value.weeks}
          onChange={weeks => onChange({ weeks })}
        />
      </Columns>
      {value.weeks > 1 && (
        <Text variant="detail" tone="quiet">
          The code runs to {shortDay(lastDay)}. The picture shows the first
          week.
        </Text>
      )}
    </>
  );
}

export default memo(ShareOptions);

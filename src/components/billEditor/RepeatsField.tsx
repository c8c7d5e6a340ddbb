import { memo } from 'react';
import { repeatInWords } from '../../domain/bills/billWords';
import type { BillFrequency } from '../../types/records/money';
import ChoiceList from '../common/ChoiceList';
import Segmented from '../common/Segmented';

function optionsFor(...frequencies: BillFrequency[]) {
  return frequencies.map(frequency => ({
    value: frequency,
    label: repeatInWords({ frequency }),
  }));
}

const USUAL = optionsFor('once', 'monthly', 'yearly');
const OTHERS = optionsFor('weekly', 'fortnightly', 'fourWeekly', 'quarterly');

interface Props {
  value: BillFrequency;
  onChange(frequency: BillFrequency): void;
}

function RepeatsField({ value, onChange }: Props) {
  const isOther = OTHERS.some(option => option.value === value);
  return (
    <>
      <Segmented
        label="Repeats"
        options={[
          ...USUAL,
          { value: isOther ? value : 'weekly', label: 'Other' },
        ]}
        value={value}
        onChange={onChange}
      />
      {isOther && (
        <ChoiceList
          hideLabel
          label="How often"
          options={OTHERS}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

export default memo(RepeatsField);

import { memo } from 'react';
import { periodInWords, periodName } from '../../domain/bills/totalWords';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import ArrowStepper from '../common/ArrowStepper';

interface Props {
  periodsAhead: number;
  onChange(periodsAhead: number): void;
}

function PeriodStepper({ periodsAhead, onChange }: Props) {
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  return (
    <ArrowStepper
      noun="pay period"
      title={periodName(periodsAhead)}
      detail={periodInWords(window)}
      onPrevious={
        periodsAhead > 0 ? () => onChange(periodsAhead - 1) : undefined
      }
      onNext={() => onChange(periodsAhead + 1)}
    />
  );
}

export default memo(PeriodStepper);

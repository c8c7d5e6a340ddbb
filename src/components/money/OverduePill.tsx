import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { overdueInWords } from '../../domain/bills/totalWords';
import type { Due } from '../../types/money';
import Pill from '../common/Pill';

interface Props {
  overdue: readonly Due[];
  currency: string;
}

function OverduePill({ overdue, currency }: Props) {
  return overdue.length === 0 ? null : (
    <Pill
      icon={CircleAlert}
      tone={TONES.overdue}
      label={`+ ${overdueInWords(overdue, currency)}`}
    />
  );
}

export default memo(OverduePill);

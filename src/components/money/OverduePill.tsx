import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { totalInWords } from '../../domain/money/amounts';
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
      label={`+ ${totalInWords(overdue, currency)} overdue`}
    />
  );
}

export default memo(OverduePill);

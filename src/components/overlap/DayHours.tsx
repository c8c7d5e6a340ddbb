import Briefcase from 'lucide-react-native/icons/briefcase';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { hoursInWords } from '../../domain/overlap/hoursWords';
import { everyoneIn } from '../../domain/overlap/overlapWords';
import type { ClockStyle } from '../../types/conventions';
import type { DayTogether } from '../../types/overlap';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { VERDICT_ICONS } from './verdictLooks';

interface Props {
  together: DayTogether;
  clock: ClockStyle;
}

function DayHours({ together, clock }: Props) {
  const everyone = everyoneIn(together.lanes);
  const { free, atWork } = hoursInWords(together, clock);
  return (
    <Card divided>
      <ListRow
        title={`${everyone} free`}
        detail={free.phrase}
        leading={<IconTile icon={VERDICT_ICONS.free} tone={TONES.free} />}
      />
      <ListRow
        title={`${everyone} at work`}
        detail={atWork.phrase}
        leading={<IconTile icon={Briefcase} tone={TONES.violet} />}
      />
    </Card>
  );
}

export default memo(DayHours);

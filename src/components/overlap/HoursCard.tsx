import Briefcase from 'lucide-react-native/icons/briefcase';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { hoursInWords } from '../../domain/overlap/hoursWords';
import { everyoneIn } from '../../domain/overlap/overlapWords';
import type { Comparison, DayTogether } from '../../types/overlap';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { VERDICT_ICONS } from './verdictLooks';

interface Props {
  comparison: Comparison;
  days: readonly DayTogether[];
}

function HoursCard({ comparison, days }: Props) {
  const everyone = everyoneIn(comparison.party);
  const { free, atWork, caveat } = hoursInWords(days, comparison.clock);
  return (
    <>
      <Card divided>
        <ListRow
          title={`${everyone} free`}
          detail={free}
          leading={<IconTile icon={VERDICT_ICONS.free} tone={TONES.free} />}
        />
        <ListRow
          title={`${everyone} at work`}
          detail={atWork}
          leading={<IconTile icon={Briefcase} tone={TONES.violet} />}
        />
      </Card>
      {!!caveat && <Banner message={caveat} />}
    </>
  );
}

export default memo(HoursCard);

import { memo } from 'react';
import { TONES } from '../../constants/colors';
import {
  VERDICT_NAMES,
  verdictReason,
} from '../../domain/overlap/overlapWords';
import { filledInNote } from '../../domain/overlap/searchWords';
import { dayTogether } from '../../domain/overlap/verdict';
import type { Day } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { VERDICT_ICONS } from './verdictLooks';

interface Props {
  comparison: Comparison;
  day: Day;
}

/** Says why a day is marked. A working day needs no note. */
function OverlapNote({ comparison, day }: Props) {
  const together = dayTogether(comparison.party, day);
  const { verdict } = together;
  if (verdict === 'working') {
    return null;
  }
  const reason = verdictReason(together, comparison.clock);
  const caveat = filledInNote(comparison, day);
  return (
    <Card divided>
      <ListRow
        title={VERDICT_NAMES[verdict]}
        detail={caveat ? `${reason} ${caveat}` : reason}
        leading={
          <IconTile
            icon={VERDICT_ICONS[verdict]}
            tone={verdict === 'notShared' ? TONES.slate : TONES.free}
          />
        }
      />
    </Card>
  );
}

export default memo(OverlapNote);

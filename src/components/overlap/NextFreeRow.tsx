import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { nextFreeTogether } from '../../domain/overlap/nextFree';
import { nextFreeInWords } from '../../domain/overlap/searchWords';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import type { Pairing } from '../../types/overlap';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { VERDICT_ICONS } from './verdictLooks';

interface Props {
  row: Pairing;
}

function NextFreeRow({ row: { person, comparison } }: Props) {
  const showInCalendar = useShowInCalendar();
  const [date = comparison.today] = nextFreeTogether(comparison).days;
  return (
    <ListRow
      title={`Free with ${person.name}`}
      detail={nextFreeInWords(comparison)}
      leading={<IconTile icon={VERDICT_ICONS.free} tone={TONES.free} />}
      onPress={() =>
        showInCalendar({ date, overlap: true, comparedIds: [person.id] })
      }
    />
  );
}

export default memo(NextFreeRow);

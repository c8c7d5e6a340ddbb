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
  const [free] = nextFreeTogether(comparison).days;
  const date = free ?? comparison.today;
  const tone = free ? TONES.free : TONES.slate;
  return (
    <ListRow
      title={`Free with ${person.name}`}
      detail={nextFreeInWords(comparison)}
      leading={<IconTile icon={VERDICT_ICONS.free} tone={tone} />}
      onPress={() =>
        showInCalendar({ date, overlap: true, comparedIds: [person.id] })
      }
    />
  );
}

export default memo(NextFreeRow);

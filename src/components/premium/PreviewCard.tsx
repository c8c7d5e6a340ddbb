import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { previewInWords } from '../../domain/premium/premiumWords';
import { useAppSelector } from '../../hooks/store';
import { selectMinute, selectPreview } from '../../store/selectors/premium';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import { PREVIEW_MS } from '../../types/callables';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

const TILES = {
  unused: { icon: Gift, tone: TONES.pink },
  running: { icon: Hourglass, tone: TONES.violet },
  ended: { icon: AlarmClockOff, tone: TONES.amber },
};

function PreviewCard() {
  const preview = useAppSelector(selectPreview);
  const now = useAppSelector(selectMinute);
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  return (
    <Card divided>
      <ListRow
        {...previewInWords(preview, today, clock)}
        leading={<IconTile {...TILES[preview.stage]} />}
      >
        {preview.stage === 'running' && (
          <ProgressBar
            label="Preview used"
            value={(now - preview.startedAt) / PREVIEW_MS}
          />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(PreviewCard);

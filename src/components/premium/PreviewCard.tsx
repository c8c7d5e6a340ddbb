import { memo } from 'react';
import { previewInWords } from '../../domain/premium/premiumWords';
import { useAppSelector } from '../../hooks/store';
import { selectPreview } from '../../store/selectors/premium';
import {
  selectClock,
  selectMinute,
  selectToday,
} from '../../store/selectors/surroundings';
import { PREVIEW_MS } from '../../types/callables';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';
import { PREVIEW_LOOKS } from './premiumLooks';

function PreviewCard() {
  const preview = useAppSelector(selectPreview);
  const now = useAppSelector(selectMinute);
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  return (
    <Card divided>
      <ListRow
        {...previewInWords(preview, today, clock)}
        leading={<IconTile {...PREVIEW_LOOKS[preview.stage]} />}
      >
        {preview.stage === 'running' && (
          <ProgressBar
            label="Preview left"
            value={(preview.endsAt - now) / PREVIEW_MS}
          />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(PreviewCard);

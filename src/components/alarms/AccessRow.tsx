import { memo } from 'react';
import { dayAndTime, shiftOnDay } from '../../domain/alarms/alarmWords';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectFirstShiftWithout } from '../../store/selectors/alarms';
import {
  selectCanBuy,
  selectIsPremium,
  selectPreview,
} from '../../store/selectors/premium';
import { selectClock } from '../../store/selectors/surroundings';
import Banner from '../common/Banner';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { PREMIUM_LOOK, PREVIEW_LOOKS } from '../premium/premiumLooks';

interface Props {
  onPress(): void;
}

/** Where the user stands with the preview and Premium, and what happens next. */
function AccessRow({ onPress }: Props) {
  const { cloud } = useServices();
  const clock = useAppSelector(selectClock);
  const isPremium = useAppSelector(selectIsPremium);
  const canBuy = useAppSelector(selectCanBuy);
  const preview = useAppSelector(selectPreview);
  const firstMissed = useAppSelector(
    state =>
      preview.stage === 'running' &&
      selectFirstShiftWithout(state, preview.endsAt),
  );

  if (isPremium) {
    return (
      <ListRow
        title="Premium"
        detail="Automatic alarms are yours to keep"
        leading={<IconTile {...PREMIUM_LOOK} />}
        onPress={onPress}
      />
    );
  }
  const row = {
    leading: <IconTile {...PREVIEW_LOOKS[preview.stage]} />,
    onPress,
  };
  switch (preview.stage) {
    case 'unused':
      return (
        <ListRow
          title="Free preview for 7 days"
          detail="Starts with your first alarm and ends on its own, with no charge"
          {...row}
        >
          {!canBuy && (
            <Banner
              kind="warning"
              message={`Buying Premium is not available on this device, so alarms will stop after the 7 days${cloud ? ' unless you sign in to an account that has it' : ''}.`}
            />
          )}
        </ListRow>
      );
    case 'running':
      return (
        <ListRow
          title={`Preview ends ${dayAndTime(preview.endsAt, clock)}`}
          detail={
            firstMissed
              ? `Without Premium, alarms stop before ${shiftOnDay(firstMissed, clock)}`
              : 'After that, alarms need Premium. Nothing is charged.'
          }
          {...row}
        />
      );
    case 'ended':
      return (
        <ListRow
          title="Your preview has ended"
          detail="Nothing will ring. Your plans are kept, and Premium brings the alarms back."
          {...row}
        />
      );
  }
}

export default memo(AccessRow);

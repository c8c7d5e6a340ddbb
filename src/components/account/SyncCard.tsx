import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SYNC_LOOKS } from '../../constants/accountLooks';
import {
  progressInWords,
  standingInWords,
  STATUS_TITLES,
} from '../../domain/account/syncWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTheme } from '../../hooks/useTheme';
import {
  selectNeedsUpdate,
  selectSyncProgress,
  selectSyncStatus,
  selectUnsyncedCount,
} from '../../store/selectors/sync';
import { questionTakenUp, syncRetried } from '../../store/slices/sync';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

function SyncCard() {
  const dispatch = useAppDispatch();
  const palette = useTheme();
  const status = useAppSelector(selectSyncStatus);
  const progress = useAppSelector(selectSyncProgress);
  const unsynced = useAppSelector(selectUnsyncedCount);
  const needsUpdate = useAppSelector(selectNeedsUpdate);
  const moving = status === 'waiting' ? progress : null;

  const retry = (
    <Button
      compact
      variant="outline"
      label="Retry"
      onPress={() => dispatch(syncRetried())}
    />
  );
  const below = {
    off: null,
    synced: null,
    offline: retry,
    notSynced: !needsUpdate && retry,
    waiting: moving && (
      <ProgressBar label="Sync" value={moving.done / moving.total} />
    ),
    asking: (
      <Button
        compact
        label="Choose what to keep"
        onPress={() => dispatch(questionTakenUp())}
      />
    ),
  }[status];

  return (
    <View role="status" aria-label="Sync">
      <Card divided>
        <ListRow
          title={moving ? 'Syncing' : STATUS_TITLES[status]}
          detail={
            moving
              ? progressInWords(moving)
              : standingInWords({ status, unsynced, needsUpdate })
          }
          leading={<IconTile {...SYNC_LOOKS[status]} />}
          control={
            status === 'waiting' && (
              <ActivityIndicator aria-hidden color={palette.link} />
            )
          }
        >
          {below}
        </ListRow>
      </Card>
    </View>
  );
}

export default memo(SyncCard);

import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/layout';
import { damageMessage } from '../../domain/records/damage';
import { latestMountedHook } from '../../hooks/latestMounted';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useToastFloor } from '../../hooks/toastFloor';
import { undoLastChange } from '../../store/commit';
import {
  damageAcknowledged,
  failureAcknowledged,
  saveRequested,
} from '../../store/slices/saving';
import { toastDismissed } from '../../store/slices/toast';
import Snackbar from './Snackbar';

interface Props {
  /** Over a sheet, whose buttons are at the bottom. */
  atTop?: boolean;
}

const useIsInFront = latestMountedHook();

const PLAIN_MS = 4000;
const UNDO_MS = 10_000;

/** The latest action's toast, and anything that is wrong with saving. */
function Messages({ atTop }: Props) {
  const inFront = useIsInFront();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const floor = useToastFloor();
  const toast = useAppSelector(state =>
    state.toast?.unsaved ? null : state.toast,
  );
  const { damagedKeys, lastSaveFailed, failureSeen } = useAppSelector(
    state => state.saving,
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      toast.reversal ? UNDO_MS : PLAIN_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!inFront) {
    return null;
  }
  const edge = atTop
    ? { top: insets.top + SPACE.md }
    : { bottom: insets.bottom + floor + SPACE.md };
  return (
    <View style={[styles.stack, edge]}>
      {damagedKeys.length > 0 && (
        <Snackbar
          urgent
          message={damageMessage(damagedKeys)}
          onDismiss={() => dispatch(damageAcknowledged())}
        />
      )}
      {lastSaveFailed && !failureSeen && (
        <Snackbar
          urgent
          message="Your latest changes aren’t saved yet. Keep Rotapenny open and free up some storage."
          action={{ label: 'Retry', onPress: () => dispatch(saveRequested()) }}
          onDismiss={() => dispatch(failureAcknowledged())}
        />
      )}
      {toast && (
        <Snackbar
          message={toast.message}
          action={
            toast.reversal && {
              label: 'Undo',
              onPress: () => dispatch(undoLastChange()),
            }
          }
          onDismiss={() => dispatch(toastDismissed())}
        />
      )}
    </View>
  );
}

export default memo(Messages);

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});

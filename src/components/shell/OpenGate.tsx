import { memo, useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSurroundingsWatch } from '../../hooks/useSurroundingsWatch';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { openRequested } from '../../store/slices/saving';
import AppMark from '../common/AppMark';
import TapShield from '../common/TapShield';
import Setback from './Setback';

const MARK = 96;

interface Props {
  children: ReactNode;
}

/** Shows the app once the device's records have been read. */
function OpenGate({ children }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const dispatch = useAppDispatch();
  const stage = useAppSelector(state => state.saving.stage);

  useSurroundingsWatch();
  useEffect(() => {
    dispatch(openRequested());
  }, [dispatch]);

  switch (stage) {
    case 'open':
      return (
        <>
          {children}
          <TapShield />
        </>
      );
    case 'opening':
      return (
        <View style={styles.waiting}>
          <AppMark size={MARK} />
          <ActivityIndicator
            aria-label="Opening Rotapenny"
            color={palette.onHeaderQuiet}
            style={styles.underMark}
          />
        </View>
      );
    case 'unreadable':
      return (
        <Setback
          title="Your data couldn’t be opened"
          message="This device’s storage didn’t answer. Nothing has been changed or removed."
          onRetry={() => dispatch(openRequested())}
        />
      );
    case 'newerFormat':
      return (
        <Setback
          title="Update Rotapenny to carry on"
          message="Your data was saved by a newer version of the app. It is kept untouched, and will open once you update."
        />
      );
  }
}

export default memo(OpenGate);

const useStyles = themedStyles(palette => ({
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.header,
  },
  underMark: { position: 'absolute', top: '50%', marginTop: MARK },
}));

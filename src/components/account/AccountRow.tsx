import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { SYNC_LOOKS } from '../../constants/accountLooks';
import { TONES } from '../../constants/colors';
import { STATUS_TITLES } from '../../domain/account/syncWords';
import { breakable } from '../../domain/account/userWords';
import { useAppSelector } from '../../hooks/store';
import { useProviders } from '../../hooks/useProviders';
import { selectAccountTask, selectUser } from '../../store/selectors/account';
import { selectSyncStatus } from '../../store/selectors/sync';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const SIGNED_OUT = { icon: UserRound, tone: TONES.blue };

function AccountRow() {
  const navigation = useNavigation();
  const providers = useProviders();
  const user = useAppSelector(selectUser);
  const task = useAppSelector(selectAccountTask);
  const status = useAppSelector(selectSyncStatus);

  function standing() {
    if (user) {
      return [STATUS_TITLES[status], breakable(user.email)]
        .filter(Boolean)
        .join(' · ');
    }
    if (providers.length === 0) {
      return 'Sync is not set up';
    }
    return user === undefined || task
      ? 'Signing in…'
      : 'Sign in to sync your devices';
  }

  return (
    <ListRow
      title="Account"
      detail={standing()}
      leading={<IconTile {...(user ? SYNC_LOOKS[status] : SIGNED_OUT)} />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export default memo(AccountRow);

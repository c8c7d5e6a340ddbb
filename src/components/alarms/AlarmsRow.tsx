import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import {
  selectAlarmState,
  type AlarmState,
} from '../../store/selectors/alarms';
import ListRow from '../common/ListRow';
import TopicTile from '../common/TopicTile';

const DETAILS: Record<AlarmState, string> = {
  on: 'Automatic alarms are on',
  off: 'Automatic alarms are off',
  denied: 'Off until you give permission',
  ended: 'Off since the preview ended',
  unsupported: 'Plan when to wake up, get ready and leave',
};

function AlarmsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Alarms"
      detail={DETAILS[useAppSelector(selectAlarmState)]}
      leading={<TopicTile topic="alarms" />}
      onPress={() => navigation.navigate('Alarms')}
    />
  );
}

export default memo(AlarmsRow);

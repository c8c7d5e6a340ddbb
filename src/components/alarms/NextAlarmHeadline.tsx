import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { ALARM_NAMES, clockAt, nearDay } from '../../domain/alarms/alarmWords';
import { dayAt } from '../../domain/days';
import { useLayout } from '../../hooks/useLayout';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { ScheduledAlarm } from '../../types/records/alarms';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import { ALARM_LOOKS } from './alarmLooks';

interface Props {
  alarm: ScheduledAlarm;
  today: Day;
  clock: ClockStyle;
}

function NextAlarmHeadline({ alarm: { kind, fireAt }, today, clock }: Props) {
  const { isNarrow } = useLayout();
  return (
    <View accessible style={styles.beside}>
      <IconTile {...ALARM_LOOKS[kind]} size={SIZE.control} />
      <View style={styles.words}>
        <Text variant={isNarrow ? 'detail' : 'body'} tone="onHeaderQuiet">
          {`Next alarm ${nearDay(dayAt(fireAt), today)} · ${ALARM_NAMES[kind]}`}
        </Text>
        <Text variant="figure" tone="onHeader">
          {clockAt(fireAt, clock)}
        </Text>
      </View>
    </View>
  );
}

export default memo(NextAlarmHeadline);

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});

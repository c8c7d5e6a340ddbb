import { memo } from 'react';
import { SIZE } from '../../constants/layout';
import { ALARM_NAMES, clockAt, nearDay } from '../../domain/alarms/alarmWords';
import { dayAt } from '../../domain/days';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { ScheduledAlarm } from '../../types/records/alarms';
import HeaderLead from '../common/HeaderLead';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import { ALARM_LOOKS } from './alarmLooks';

interface Props {
  alarm: ScheduledAlarm;
  today: Day;
  clock: ClockStyle;
}

function NextAlarmHeadline({ alarm: { kind, fireAt }, today, clock }: Props) {
  return (
    <HeaderLead
      accessible
      tile={<IconTile {...ALARM_LOOKS[kind]} size={SIZE.touch} />}
    >
      <Text variant="detail" tone="onHeaderQuiet">
        {`Next alarm ${nearDay(dayAt(fireAt), today)} · ${ALARM_NAMES[kind]}`}
      </Text>
      <Text variant="figure" tone="onHeader">
        {clockAt(fireAt, clock)}
      </Text>
    </HeaderLead>
  );
}

export default memo(NextAlarmHeadline);

import { memo } from 'react';
import AlarmSwitchCard from '../../components/alarms/AlarmSwitchCard';
import AlarmTroubles from '../../components/alarms/AlarmTroubles';
import NextAlarmHeadline from '../../components/alarms/NextAlarmHeadline';
import ShiftTimesRow from '../../components/alarms/ShiftTimesRow';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import ShiftTile from '../../components/common/ShiftTile';
import { planInWords } from '../../domain/alarms/alarmWords';
import { isConfirmed } from '../../domain/alarms/standing';
import { shortDay } from '../../domain/dayWords';
import { TYPE_NAMES } from '../../domain/shifts/dutyWords';
import { useAppSelector } from '../../hooks/store';
import {
  selectAlarmState,
  selectComingAlarms,
  selectComingTimes,
  selectPlans,
} from '../../store/selectors/alarms';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import type { RootProps } from '../../types/navigation';
import { WORK_TYPES, type WorkType } from '../../types/records/alarms';

function AlarmsScreen({ navigation }: RootProps<'Alarms'>) {
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const state = useAppSelector(selectAlarmState);
  const plans = useAppSelector(selectPlans);
  const coming = useAppSelector(selectComingTimes);
  const next = useAppSelector(selectComingAlarms).find(isConfirmed);
  const openPlan = (shiftType: WorkType) =>
    navigation.navigate('AlarmPlan', { shiftType });

  const fortnight = (
    <Section title="Next 14 days">
      <Card divided>
        {coming.map(row => (
          <ShiftTimesRow
            key={row.shift.id}
            {...row}
            day={shortDay(row.shift.date)}
            clock={clock}
            onPress={() => openPlan(row.shift.type)}
          />
        ))}
        {coming.length === 0 && (
          <ListRow
            title="Nothing to get up for"
            detail="Add a shift, and its times appear here"
            onPress={() =>
              navigation.navigate('ShiftEditor', { personId: null })
            }
          />
        )}
      </Card>
    </Section>
  );
  return (
    <Screen
      header={
        <Header title="Alarms" onBack={navigation.goBack}>
          {next && (
            <NextAlarmHeadline alarm={next} today={today} clock={clock} />
          )}
        </Header>
      }
      aside={fortnight}
    >
      <AlarmTroubles />
      {state !== 'unsupported' && <AlarmSwitchCard />}
      <Section title="Alarm plans">
        <Card divided>
          {WORK_TYPES.map(type => (
            <ListRow
              key={type}
              title={`${TYPE_NAMES[type]} shifts`}
              detail={planInWords(plans[type])}
              leading={<ShiftTile type={type} />}
              onPress={() => openPlan(type)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

export default memo(AlarmsScreen);

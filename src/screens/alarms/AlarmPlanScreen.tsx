import { memo } from 'react';
import OffsetField from '../../components/alarms/OffsetField';
import PlanTimeline from '../../components/alarms/PlanTimeline';
import Card from '../../components/common/Card';
import FormScreen from '../../components/common/FormScreen';
import FormWarning from '../../components/common/FormWarning';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import { orderNote, shiftOnDay, timeFor } from '../../domain/alarms/alarmWords';
import { timesBefore } from '../../domain/alarms/plans';
import { TYPE_NAMES } from '../../domain/shifts/dutyWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectNextOfType, selectPlans } from '../../store/selectors/alarms';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import { saveAlarmPlan } from '../../store/thunks/alarms';
import { ALARM_KINDS } from '../../types/alarms';
import type { Time } from '../../types/days';
import type { RootProps } from '../../types/navigation';
import { planTimesSchema, type WorkType } from '../../types/records/alarms';

const EXAMPLE_STARTS: Record<WorkType, Time> = {
  early: '07:00',
  day: '09:00',
  late: '14:00',
  night: '21:00',
  custom: '09:00',
};

function AlarmPlanScreen({ route }: RootProps<'AlarmPlan'>) {
  const type = route.params.shiftType;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const next = useAppSelector(state => selectNextOfType(state, type));
  const form = useForm(planTimesSchema, useAppSelector(selectPlans)[type]);
  const guard = useLeaveGuard(form.dirty);

  const shift = next ?? { type, date: today, start: EXAMPLE_STARTS[type] };
  const times = new Map(
    timesBefore(shift, form.values).map(({ kind, fireAt }) => [
      kind,
      timeFor(fireAt, shift.date, clock),
    ]),
  );

  return (
    <FormScreen
      eyebrow="Alarm plan"
      title={`${TYPE_NAMES[type]} shifts`}
      guard={guard}
      saveLabel="Save plan"
      onSave={form.submit(plan => {
        dispatch(saveAlarmPlan(type, plan));
        guard.leave();
      })}
    >
      <Card>
        <Text variant="detailStrong">
          {next
            ? `Next: ${shiftOnDay(next, clock)}`
            : 'An example, as no such shift is coming up'}
        </Text>
        <PlanTimeline shift={shift} plan={form.values} clock={clock} />
      </Card>
      <Card divided>
        {ALARM_KINDS.map(kind => (
          <OffsetField
            key={kind}
            kind={kind}
            time={times.get(kind)}
            {...form.field(`${kind}Min`)}
          />
        ))}
      </Card>
      <FormWarning note={orderNote(form.values)} />
      <Card divided>
        <SwitchRow
          label="Ring for these shifts"
          detail="On each device that has automatic alarms on"
          {...form.field('enabled')}
        />
      </Card>
    </FormScreen>
  );
}

export default memo(AlarmPlanScreen);

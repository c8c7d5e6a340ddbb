import * as v from 'valibot';
import { ALARM_KINDS } from '../alarms';
import { instantField, recordFields, wholeField } from './fields';
import { defineKind, onDevice, placeById } from './kind';

/** The shift types that can ring. */
export const WORK_TYPES = ['early', 'day', 'late', 'night', 'custom'] as const;
export const LONGEST_OFFSET = 600;

const OUT_OF_RANGE = `Use a whole number from 0 to ${LONGEST_OFFSET}`;

/** Minutes before the shift starts, or null for a time that is left out. */
const offsetField = v.nullable(
  v.message(v.pipe(wholeField, v.maxValue(LONGEST_OFFSET)), OUT_OF_RANGE),
);

export const planTimesSchema = v.object({
  wakeMin: offsetField,
  readyMin: offsetField,
  leaveMin: offsetField,
  /** Without it the times are shown, and never ring. */
  enabled: v.boolean(),
});

/** Its id is its shift type, so two devices make the same record. */
const alarmPlanSchema = v.object({
  ...recordFields,
  ...planTimesSchema.entries,
  shiftType: v.picklist(WORK_TYPES),
});

/** Whether the user has asked this device for automatic alarms. */
const alarmSwitchSchema = v.object({ ...recordFields, wanted: v.boolean() });

const scheduledAlarmSchema = v.object({
  id: v.string(),
  shiftId: v.string(),
  kind: v.picklist(ALARM_KINDS),
  fireAt: instantField,
  title: v.string(),
  status: v.picklist(['confirmed', 'full', 'refused']),
});

/** What the device last answered. One record, so that past alarms leave nothing behind. */
const alarmReportSchema = v.object({
  ...recordFields,
  obstacle: v.optional(v.picklist(['denied', 'unsupported'])),
  canWarn: v.boolean(),
  /** Soonest first. */
  alarms: v.array(scheduledAlarmSchema),
  /** No alarm was asked for from this instant on. Absent while alarms are off. */
  cutoff: v.optional(instantField),
});

export type WorkType = (typeof WORK_TYPES)[number];
export type PlanTimes = v.InferOutput<typeof planTimesSchema>;
export type AlarmPlan = v.InferOutput<typeof alarmPlanSchema>;
export type ScheduledAlarm = v.InferOutput<typeof scheduledAlarmSchema>;
export type AlarmReport = v.InferOutput<typeof alarmReportSchema>;

export const alarmKinds = {
  alarmPlans: defineKind<AlarmPlan>({
    schema: alarmPlanSchema,
    collection: 'alarmPlans',
    backedUp: true,
    placeOf: placeById,
  }),
  alarmSwitch: defineKind<v.InferOutput<typeof alarmSwitchSchema>>({
    ...onDevice,
    schema: alarmSwitchSchema,
  }),
  scheduledAlarms: defineKind<AlarmReport>({
    ...onDevice,
    schema: alarmReportSchema,
  }),
};

import * as v from 'valibot';
import type { Time } from '../../types/days';
import { dayField, NAME_LIMIT, timeField } from '../../types/records/fields';
import {
  dutySchema,
  LOCATION_LIMIT,
  type Duty,
  type ShiftType,
} from '../../types/records/rota';
import {
  daysToFinish,
  dutyOf,
  isIdenticalDuty,
  isWork,
  midnightsFor,
} from './duty';
import { TYPE_NAMES } from './dutyWords';

const USUAL_TIMES: Partial<Record<ShiftType, { start: Time; end: Time }>> = {
  early: { start: '07:00', end: '15:00' },
  day: { start: '09:00', end: '17:00' },
  late: { start: '14:00', end: '22:00' },
  night: { start: '22:00', end: '06:00' },
};

const dutyEntries = {
  dutyName: dutySchema.entries.dutyName,
  type: dutySchema.entries.type,
  start: v.optional(timeField),
  end: v.optional(timeField),
  /** The day of the finish, where the user has said. Otherwise the times decide. */
  daysLater: v.optional(v.number()),
  location: v.unwrap(dutySchema.entries.location),
  /** The times are the user's, so that a change of type leaves them alone. */
  ownTimes: v.boolean(),
  /** It was shared without its times, and can stay so. */
  sharedUntimed: v.boolean(),
};

const dutyFields = v.object(dutyEntries);

/** A duty as it is being typed. */
export type DutyForm = v.InferInput<typeof dutyFields>;

type Times = Pick<DutyForm, 'start' | 'end' | 'daysLater'>;

export const BLANK_DUTY: DutyForm = {
  dutyName: '',
  type: 'day',
  ...USUAL_TIMES.day,
  location: '',
  ownTimes: false,
  sharedUntimed: false,
};

function impliedFinishDay({ start, end }: Times): number {
  return start && end && end < start ? 1 : 0;
}

/** How many days after its date the duty finishes. */
export function finishDay(form: Times): number {
  return form.daysLater ?? impliedFinishDay(form);
}

/** Only a long duty needs its finish day kept: any other follows its times. */
function settled(form: DutyForm): DutyForm {
  return finishDay(form) > impliedFinishDay(form)
    ? form
    : { ...form, daysLater: undefined };
}

export function withTimes(form: DutyForm, times: Times): DutyForm {
  return { ...settled(form), ...times, ownTimes: true };
}

export function hasHiddenTimes(form: DutyForm): boolean {
  return form.sharedUntimed && !form.start && !form.end;
}

export function withType(form: DutyForm, type: ShiftType): DutyForm {
  if (hasHiddenTimes(form)) {
    const daysLater = impliedFinishDay(USUAL_TIMES[type] ?? {});
    return type === form.type ? form : settled({ ...form, type, daysLater });
  }
  return form.ownTimes
    ? { ...form, type }
    : { ...settled(form), type, ...USUAL_TIMES[type] };
}

export function formOfDuty(duty: Duty): DutyForm {
  const { dutyName, type, start, end, location = '' } = duty;
  const daysLater = daysToFinish(duty);
  const ownTimes = start !== undefined;
  const sharedUntimed = isWork(duty) && !ownTimes;
  return settled({
    dutyName,
    type,
    start,
    end,
    daysLater,
    location,
    ownTimes,
    sharedUntimed,
  });
}

export function dutyOfForm(form: DutyForm): Duty {
  const { type, start, end } = form;
  const words = {
    dutyName: form.dutyName.trim(),
    location: form.location.trim(),
  };
  const timing = isWork(form)
    ? { start, end, midnights: midnightsFor(end, finishDay(form)) }
    : { midnights: 0 as const };
  return dutyOf({ type, ...words, ...timing });
}

/** Why a duty cannot finish when the form says, if it cannot. */
export function finishProblem(form: DutyForm): string | undefined {
  const { start, end } = form;
  if (!isWork(form) || hasHiddenTimes(form)) {
    return undefined;
  }
  if (!start || !end) {
    return 'Choose a start and a finish';
  }
  if (finishDay(form) > 0 || end > start) {
    return undefined;
  }
  return end === start
    ? 'Finish can’t be the same as start. For a 24-hour duty, choose Next day.'
    : 'Finish is before start. For a night shift, choose Next day.';
}

/** The nearest whole duty to a half-typed form, or undefined if nothing has been typed. */
export function dutySoFar(form: DutyForm): Duty | undefined {
  if (isIdenticalDuty(dutyOfForm(form), dutyOfForm(BLANK_DUTY))) {
    return undefined;
  }
  const usual = withType(BLANK_DUTY, form.type);
  const whole = {
    ...form,
    dutyName:
      form.dutyName.trim().slice(0, NAME_LIMIT) || TYPE_NAMES[form.type],
    location: form.location.trim().slice(0, LOCATION_LIMIT),
    start: form.start ?? usual.start,
    end: form.end ?? usual.end,
  };
  return dutyOfForm(finishProblem(whole) ? { ...whole, daysLater: 1 } : whole);
}

function checkedFinish<Form extends DutyForm>() {
  return v.rawCheck<Form>(({ dataset, addIssue }) => {
    const form = dataset.value as DutyForm;
    const message = finishProblem(form);
    if (message) {
      const key = 'daysLater';
      const value = form[key];
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input: form, key, value }],
      });
    }
  });
}

export const dutyFormSchema = v.pipe(dutyFields, checkedFinish());

export const shiftFormSchema = v.pipe(
  v.object({
    ...dutyEntries,
    dates: v.pipe(v.array(dayField), v.nonEmpty('Choose a date')),
  }),
  checkedFinish(),
);

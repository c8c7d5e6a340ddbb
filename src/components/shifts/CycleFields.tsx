import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { readDays } from '../../domain/counts';
import { addDays, weekdayOf } from '../../domain/days';
import { shortWeekdayName, weekdayName } from '../../domain/dayWords';
import {
  dutiesOnStep,
  stepOf,
  templatesOf,
  withCycleDays,
  withStep,
  type PatternDuty,
  type PatternForm,
} from '../../domain/shifts/patternForm';
import type { ClockStyle } from '../../types/conventions';
import { LONGEST_CYCLE, type Duty } from '../../types/records/rota';
import Card from '../common/Card';
import Field from '../common/Field';
import Stepper from '../common/Stepper';
import CycleDay from './CycleDay';
import PaintHint from './PaintHint';
import PatternDuties from './PatternDuties';

/** The strip uses the first of these that leaves no short row. */
const ROW_LENGTHS = [7, 6, 5, 4];

interface Props {
  form: PatternForm;
  error?: string;
  suggestions: readonly Duty[];
  clock: ClockStyle;
  onChange(form: PatternForm): void;
}

interface LastTap {
  step: number;
  replaced: PatternDuty[];
  /** "Keep both" stands only while the duties are as that tap left them. */
  result: PatternDuty[];
}

/** A pattern's duties, and the days of its cycle that each falls on. */
function CycleFields({ form, error, suggestions, clock, onChange }: Props) {
  const [brushKey, setBrushKey] = useState<string>();
  const [lastTap, setLastTap] = useState<LastTap>();
  const brush =
    form.duties.find(({ key }) => key === brushKey) ?? form.duties[0];
  const fresh = lastTap?.result === form.duties ? lastTap : undefined;
  const across = ROW_LENGTHS.find(days => form.cycleDays % days === 0) ?? 7;
  const width = `${Math.floor(1000 / across) / 10}%` as const;

  function paint(step: number, duty: PatternDuty) {
    const held = dutiesOnStep(form, step);
    const lifts = held.includes(duty);
    const kept = lifts ? held.filter(other => other !== duty) : [duty];
    const next = withStep(form, step, kept);
    setLastTap({ step, replaced: lifts ? [] : held, result: next.duties });
    onChange(next);
  }

  function keepBoth({ step, replaced }: LastTap) {
    onChange(withStep(form, step, [...dutiesOnStep(form, step), ...replaced]));
  }

  function drawStep(step: number, duty: PatternDuty) {
    const weekday = weekdayOf(addDays(form.startDate, step - form.startOffset));
    const weekly = form.cycleDays % 7 === 0;
    return (
      <CycleDay
        caption={weekly ? shortWeekdayName(weekday) : `${step + 1}`}
        name={`Day ${step + 1}${weekly ? `, ${weekdayName(weekday)}` : ''}`}
        step={stepOf(form, step)}
        onPress={() => paint(step, duty)}
      />
    );
  }

  return (
    <>
      <Field label="Duties" error={error}>
        <PatternDuties
          duties={form.duties}
          brush={brush?.key}
          suggestions={suggestions}
          clock={clock}
          onChange={duties => onChange({ ...form, duties })}
          onBrush={setBrushKey}
        />
      </Field>
      <Stepper
        label="Cycle length"
        unit={form.cycleDays === 1 ? 'day' : 'days'}
        read={readDays}
        min={1}
        max={LONGEST_CYCLE}
        value={form.cycleDays}
        onChange={cycleDays => onChange(withCycleDays(form, cycleDays))}
      />
      {brush && (
        <Card style={styles.strip}>
          <PaintHint
            guidance={`Tap a day to add or remove “${brush.templateShift.dutyName}”.`}
            replaced={templatesOf(fresh?.replaced ?? [])}
            onKeepBoth={() => fresh && keepBoth(fresh)}
          />
          <View style={styles.rows}>
            {Array.from({ length: form.cycleDays }, (_, step) => (
              <View key={step} style={[styles.place, { width }]}>
                {drawStep(step, brush)}
              </View>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

export default memo(CycleFields);

const styles = StyleSheet.create({
  strip: { gap: 0, padding: SPACE.sm, paddingTop: 0 },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  place: { padding: SPACE.xxs },
});

import { addDays, eachDay } from '../../src/domain/days';
import { NO_RECORDS } from '../../src/domain/records/tables';
import { blankPattern, withPreset } from '../../src/domain/shifts/patternForm';
import { PRESETS } from '../../src/domain/shifts/presets';
import { rotaIn, shiftsOn } from '../../src/domain/shifts/rota';
import { applied } from './records';

export function presetForm(name, startDate, ...duties) {
  const preset = PRESETS.find(each => each.name === name);
  return withPreset(blankPattern(startDate), preset, duties);
}

/** A rota that a test changes one rule at a time. */
export function workedRota(changes = [], personId = null) {
  return {
    records: applied(changes, NO_RECORDS),
    get rota() {
      return rotaIn(this.records, personId);
    },
    /** Calls `rule(rota, ...values)` and stores its changes. */
    run(rule, ...values) {
      this.records = applied(rule(this.rota, ...values), this.records);
      return this;
    },
    on(day) {
      return shiftsOn(this.rota, day);
    },
    /** Each day's duties by initial: "DDNN..", with several on a day as "(WI)". */
    strip(from, length) {
      const { rota } = this;
      return eachDay({ from, to: addDays(from, length - 1) })
        .map(day => shiftsOn(rota, day).map(shift => shift.dutyName[0]))
        .map(names => (names[1] ? `(${names.join('')})` : (names[0] ?? '.')))
        .join('');
    },
  };
}

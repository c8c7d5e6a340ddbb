import { memo, useMemo, useState } from 'react';
import { rotaCell } from '../../components/calendar/rotaCell';
import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import FormScreen from '../../components/common/FormScreen';
import SwitchRow from '../../components/common/SwitchRow';
import CycleFields from '../../components/shifts/CycleFields';
import PatternDates from '../../components/shifts/PatternDates';
import PresetField from '../../components/shifts/PresetField';
import ScopeSheet from '../../components/shifts/ScopeSheet';
import SmallMonth from '../../components/shifts/SmallMonth';
import { laterOf, monthOf } from '../../domain/days';
import { rotaName } from '../../domain/shifts/dutyWords';
import {
  changesCycle,
  formOfPattern,
  patternsRunningFrom,
} from '../../domain/shifts/patternEdits';
import {
  blankPattern,
  dutiesOnDate,
  patternFormSchema,
  presetOf,
  withPreset,
} from '../../domain/shifts/patternForm';
import { recentDuties } from '../../domain/shifts/recentDuties';
import { unsavedDay } from '../../domain/shifts/unsavedDay';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useCellFormat } from '../../hooks/useCellFormat';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectPerson, selectRota } from '../../store/selectors/rotas';
import {
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import { changePattern, enterPattern } from '../../store/thunks/shifts';
import type { Day } from '../../types/days';
import type { RootProps } from '../../types/navigation';

function PatternEditorScreen({
  route: { params },
  navigation,
}: RootProps<'PatternEditor'>) {
  const { personId, patternId } = params;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const format = useCellFormat(true);
  const weekStart = useAppSelector(selectWeekStart);
  const person = useAppSelector(state => selectPerson(state, personId));
  const rota = useAppSelector(state => selectRota(state, personId));
  const openedOn = params.date ?? today;
  const recent = useMemo(
    () => recentDuties(rota, monthOf(openedOn)),
    [rota, openedOn],
  );

  const [saved] = useState(() => formOfPattern(rota, patternId));
  const form = useForm(
    patternFormSchema,
    () => saved ?? blankPattern(openedOn, params.duty),
  );
  const guard = useLeaveGuard(form.dirty);
  const [replacing, setReplacing] = useState(false);
  const [askingScope, setAskingScope] = useState(false);

  const { values } = form;
  const drawnOn = (day: Day) => dutiesOnDate(values, day);
  const ownDuty = params.duty ?? saved?.duties[0]?.templateShift;
  const firstChanged = saved
    ? laterOf(openedOn, values.startDate)
    : values.startDate;

  function store(from?: Day) {
    dispatch(
      patternId
        ? changePattern(personId, patternId, values, from)
        : enterPattern(personId, values, replacing),
    );
    // The pattern takes the place of the shift editor that led here.
    const { routes, index } = navigation.getState();
    const viaEditor = routes[index - 1]?.name === 'ShiftEditor';
    guard.leave(() => navigation.pop(viaEditor ? 2 : 1));
  }

  const save = form.submit(() => {
    if (
      saved &&
      firstChanged > saved.startDate &&
      changesCycle(saved, values)
    ) {
      setAskingScope(true);
      return false;
    }
    store();
  });

  return (
    <FormScreen
      title={saved ? 'Edit pattern' : 'New pattern'}
      eyebrow={rotaName(person)}
      guard={guard}
      saveLabel="Save pattern"
      onSave={save}
    >
      <PresetField
        value={presetOf(values)}
        onChange={preset => form.patch(withPreset(values, preset, ownDuty))}
      />
      {!saved &&
        patternsRunningFrom(rota, values.startDate, values.endDate).length >
          0 && (
          <Card divided>
            <SwitchRow
              label="Replace the current pattern"
              detail={
                replacing
                  ? 'It will end the day before this one starts'
                  : 'Left off, both patterns will run'
              }
              value={replacing}
              onChange={setReplacing}
            />
          </Card>
        )}
      <CycleFields
        form={values}
        error={form.errors.duties}
        suggestions={recent}
        clock={format.clock}
        onChange={form.patch}
      />
      <PatternDates
        form={values}
        endError={form.errors.endDate}
        onChange={form.patch}
      />
      <Field label="Preview">
        <SmallMonth
          key={monthOf(firstChanged)}
          opensAt={monthOf(firstChanged)}
          weekStart={weekStart}
          today={today}
          rowHeight={format.rowHeight}
          cellFor={day => rotaCell(unsavedDay(personId, drawnOn, day), format)}
        />
      </Field>
      {askingScope && (
        <ScopeSheet
          purpose="change"
          date={firstChanged}
          onChoose={scope =>
            store(scope === 'later' ? firstChanged : undefined)
          }
          onClose={() => setAskingScope(false)}
        />
      )}
    </FormScreen>
  );
}

export default memo(PatternEditorScreen);

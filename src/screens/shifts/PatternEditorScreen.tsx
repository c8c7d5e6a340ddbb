import { memo, useMemo, useState } from 'react';
import Card from '../../components/common/Card';
import FormScreen from '../../components/common/FormScreen';
import FormWarning from '../../components/common/FormWarning';
import SwitchRow from '../../components/common/SwitchRow';
import CycleFields from '../../components/shifts/CycleFields';
import PatternDates from '../../components/shifts/PatternDates';
import PatternPreview from '../../components/shifts/PatternPreview';
import PresetField from '../../components/shifts/PresetField';
import ScopeSheet from '../../components/shifts/ScopeSheet';
import { laterOf, monthOf } from '../../domain/days';
import { rotaName } from '../../domain/shifts/dutyWords';
import {
  changesCycle,
  formOfPattern,
  patternsAlongside,
} from '../../domain/shifts/patternEdits';
import {
  blankPattern,
  patternFormSchema,
  presetOf,
  templatesOf,
  withPreset,
  type PatternForm,
} from '../../domain/shifts/patternForm';
import { previewPattern } from '../../domain/shifts/patternPreview';
import { recentDuties } from '../../domain/shifts/recentDuties';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectPerson, selectRota } from '../../store/selectors/rotas';
import {
  selectClock,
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
  const clock = useAppSelector(selectClock);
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
  // The duties that a preset is built around, the latest typed first.
  const [own, setOwn] = useState(() => [
    ...(params.duty ? [params.duty] : []),
    ...templatesOf(saved?.duties ?? []),
  ]);
  const [replacing, setReplacing] = useState(false);
  const [askingScope, setAskingScope] = useState(false);

  const { values } = form;
  const preview = previewPattern(rota, values, { patternId, replacing });
  const canReplace = !saved && patternsAlongside(rota, values).length > 0;
  const firstChanged = saved
    ? laterOf(openedOn, values.startDate)
    : values.startDate;

  function redraw(drawn: PatternForm) {
    const before = templatesOf(values.duties);
    const typed = templatesOf(drawn.duties).filter(
      duty => !before.includes(duty),
    );
    setOwn([...typed, ...own]);
    form.patch(drawn);
  }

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

  const outcome = (
    <>
      <FormWarning note={preview.overlapFrom(firstChanged)} />
      <PatternPreview
        from={firstChanged}
        today={today}
        weekStart={weekStart}
        dutiesOn={preview.dutiesOn}
      />
    </>
  );

  return (
    <FormScreen
      title={saved ? 'Edit pattern' : 'New pattern'}
      eyebrow={rotaName(person)}
      guard={guard}
      saveLabel="Save pattern"
      onSave={save}
      aside={outcome}
    >
      <PresetField
        value={presetOf(values)}
        onChange={preset => form.patch(withPreset(values, preset, own))}
      />
      {canReplace && (
        <Card divided>
          <SwitchRow
            label="Replace the current pattern"
            detail={
              replacing
                ? 'It will end the day before this one starts'
                : 'Otherwise both patterns will run'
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
        clock={clock}
        onChange={redraw}
      />
      <PatternDates
        form={values}
        endError={form.errors.endDate}
        onChange={form.patch}
      />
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

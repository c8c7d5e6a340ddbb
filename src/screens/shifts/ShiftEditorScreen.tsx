import { useIsFocused } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useMemo, useState } from 'react';
import Chip from '../../components/common/Chip';
import FormScreen from '../../components/common/FormScreen';
import FormWarning from '../../components/common/FormWarning';
import IconButton from '../../components/common/IconButton';
import Segmented from '../../components/common/Segmented';
import DutyFields from '../../components/shifts/DutyFields';
import LocationField from '../../components/shifts/LocationField';
import RecentDuties from '../../components/shifts/RecentDuties';
import RotaField from '../../components/shifts/RotaField';
import { SCOPES } from '../../components/shifts/scopes';
import ScopeSheet from '../../components/shifts/ScopeSheet';
import TimeOffQuestion from '../../components/shifts/TimeOffQuestion';
import WhenFields from '../../components/shifts/WhenFields';
import { monthOf } from '../../domain/days';
import { foreseenOverlaps, overlapNote } from '../../domain/shifts/clashes';
import { dutyOf } from '../../domain/shifts/duty';
import {
  BLANK_DUTY,
  dutyOfForm,
  dutySoFar,
  formOfDuty,
  hasHiddenTimes,
  shiftFormSchema,
} from '../../domain/shifts/dutyForm';
import { rotaName, scopeInWords } from '../../domain/shifts/dutyWords';
import { workUnderLeave } from '../../domain/shifts/edits';
import { recentDuties } from '../../domain/shifts/recentDuties';
import { shiftsOn } from '../../domain/shifts/rota';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import {
  selectPeople,
  selectPerson,
  selectRota,
} from '../../store/selectors/rotas';
import {
  selectClock,
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import {
  changeShift,
  deleteShift,
  enterShift,
} from '../../store/thunks/shifts';
import type { RootProps } from '../../types/navigation';
import type { RotaShift, Scope } from '../../types/rota';

function ShiftEditorScreen({
  route: { params },
  navigation,
}: RootProps<'ShiftEditor'>) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const weekStart = useAppSelector(selectWeekStart);
  const people = useAppSelector(selectPeople);
  const [personId, setPersonId] = useState(params.personId);
  const person = useAppSelector(state => selectPerson(state, personId));
  const rota = useAppSelector(state => selectRota(state, personId));
  const openedOn = params.date ?? today;
  const recent = useMemo(
    () => recentDuties(rota, monthOf(openedOn)),
    [rota, openedOn],
  );

  const [shift] = useState(() =>
    shiftsOn(rota, openedOn).find(({ id }) => id === params.shiftId),
  );
  const [scope, setScope] = useState<Scope>('day');
  const [askingScope, setAskingScope] = useState(false);
  const [askingTimeOff, setAskingTimeOff] = useState(false);
  const form = useForm(shiftFormSchema, {
    ...(shift ? formOfDuty(shift) : BLANK_DUTY),
    dates: [openedOn],
  });
  // Saving a pattern closes this screen from above, with nothing left to ask.
  const guard = useLeaveGuard(useIsFocused() && form.dirty);

  const repeats = shift?.patternId !== undefined;
  const duty = dutyOfForm(form.values);
  const typed = dutySoFar(form.values);
  const { dates } = form.values;
  const overlaps =
    typed && !hasHiddenTimes(form.values)
      ? foreseenOverlaps(rota, typed, dates, shift)
      : [];
  const otherDates = dates.filter(date => date !== shift?.date);
  const work = workUnderLeave(rota, duty, otherDates);

  function store(replaced?: readonly RotaShift[]) {
    if (navigation.isFocused()) {
      dispatch(
        shift
          ? changeShift(shift, duty, dates, scope, replaced)
          : enterShift(personId, duty, dates, replaced),
      );
      guard.leave();
    }
  }

  const save = form.submit(() => {
    if (work.length > 0) {
      setAskingTimeOff(true);
      return false;
    }
    store();
  });

  function chooseScope(chosen: Scope) {
    setScope(chosen);
    if (chosen !== 'day') {
      form.set('dates', [openedOn]);
    }
  }

  function erase(reach: Scope) {
    if (shift && navigation.isFocused()) {
      dispatch(deleteShift(shift, reach));
      guard.leave();
    }
  }

  function openPattern() {
    if (shift) {
      // The pattern starts from the saved shift, so the guard asks about any edits.
      const { date, patternId } = shift;
      navigation.replace('PatternEditor', {
        personId,
        date,
        patternId,
        duty: dutyOf(shift),
      });
    } else {
      navigation.navigate('PatternEditor', {
        personId,
        date: dates[0],
        duty: typed,
      });
    }
  }

  const patternButton = (
    <Chip
      label={repeats ? 'Edit pattern' : 'Repeat'}
      icon={Repeat}
      onPress={openPattern}
    />
  );

  const dutyFields = (
    <>
      <DutyFields
        values={form.values}
        errors={form.errors}
        date={scope === 'day' && dates.length === 1 ? dates[0] : undefined}
        onChange={form.patch}
      />
      <FormWarning note={overlapNote(overlaps)} />
      <LocationField {...form.field('location')} />
    </>
  );

  return (
    <FormScreen
      title={shift ? 'Edit shift' : 'New shift'}
      eyebrow={rotaName(person)}
      guard={guard}
      saveLabel="Save shift"
      onSave={save}
      aside={dutyFields}
      actions={
        shift && (
          <IconButton
            variant="header"
            icon={Trash}
            label="Delete shift"
            onPress={() => (repeats ? setAskingScope(true) : erase('day'))}
          />
        )
      }
    >
      {!shift && people.length > 0 && (
        <RotaField people={people} value={personId} onChange={setPersonId} />
      )}
      {repeats && (
        <Segmented
          label="This shift repeats. Change which days?"
          options={SCOPES}
          value={scope}
          hint={scope === 'day' ? undefined : scopeInWords(scope, openedOn)}
          onChange={chooseScope}
        />
      )}
      {scope === 'day' ? (
        <WhenFields
          {...form.field('dates')}
          rota={rota}
          guessed={!params.date}
          today={today}
          weekStart={weekStart}
          patternButton={patternButton}
        />
      ) : (
        patternButton
      )}
      {recent.length > 0 && (
        <RecentDuties
          duties={recent}
          current={duty}
          clock={clock}
          onPick={picked => form.patch(formOfDuty(picked))}
        />
      )}
      {askingTimeOff && (
        <TimeOffQuestion
          work={work}
          onAnswer={store}
          onClose={() => setAskingTimeOff(false)}
        />
      )}
      {askingScope && (
        <ScopeSheet
          purpose="delete"
          date={openedOn}
          onChoose={erase}
          onClose={() => setAskingScope(false)}
        />
      )}
    </FormScreen>
  );
}

export default memo(ShiftEditorScreen);

import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { rotaCell } from '../../components/calendar/rotaCell';
import Header from '../../components/common/Header';
import HeaderArrows from '../../components/common/HeaderArrows';
import LeaveDialog from '../../components/common/LeaveDialog';
import Screen from '../../components/common/Screen';
import DutyPalette from '../../components/shifts/DutyPalette';
import DutySheet from '../../components/shifts/DutySheet';
import FillInTray from '../../components/shifts/FillInTray';
import PaintableMonth from '../../components/shifts/PaintableMonth';
import PaintHint from '../../components/shifts/PaintHint';
import { addMonths, monthOf, yearOf } from '../../domain/days';
import { monthTitle, shortMonthName } from '../../domain/dayWords';
import { rotaName } from '../../domain/shifts/dutyWords';
import { saveWording, type Brush } from '../../domain/shifts/fillIn';
import { shiftsOn } from '../../domain/shifts/rota';
import { unsavedDay } from '../../domain/shifts/unsavedDay';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useCellFormat } from '../../hooks/useCellFormat';
import { useFillIn } from '../../hooks/useFillIn';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectPerson, selectRota } from '../../store/selectors/rotas';
import {
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import { toastDismissed } from '../../store/slices/toast';
import { saveFillIn } from '../../store/thunks/shifts';
import type { Day } from '../../types/days';
import type { RootProps } from '../../types/navigation';

function guidanceFor(brush?: Brush): string {
  if (brush === 'clear') {
    return 'Tap or drag across the dates to clear.';
  }
  return brush
    ? 'Pick a duty, then tap or drag across its dates.'
    : 'Start with New duty, then tap its dates.';
}

function FillInScreen({ route: { params } }: RootProps<'FillIn'>) {
  const dispatch = useAppDispatch();
  const { isNarrow, isShort, isWide } = useLayout();
  const trayBeside = isWide || isShort;
  const format = useCellFormat();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const person = useAppSelector(state => selectPerson(state, params.personId));
  const rota = useAppSelector(state => selectRota(state, params.personId));
  const [month, setMonth] = useState(monthOf(params.date));
  const [newDutyDates, setNewDutyDates] = useState<Day[]>();
  const fill = useFillIn(rota, month);
  const guard = useLeaveGuard(fill.draft.size > 0);
  const drawnOn = (day: Day) => fill.draft.get(day) ?? shiftsOn(rota, day);

  // An earlier toast would cover the palette, with a second Undo.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  function save() {
    dispatch(saveFillIn(params.personId, fill.draft));
    guard.leave();
  }

  const header = (
    <Header
      eyebrow={isNarrow ? rotaName(person) : `Filling in ${rotaName(person)}`}
      title={
        isNarrow
          ? `${shortMonthName(month)} ${yearOf(month)}`
          : monthTitle(month)
      }
      onClose={guard.close}
      actions={
        <HeaderArrows
          noun="month"
          onTurn={count => setMonth(addMonths(month, count))}
        />
      }
    />
  );

  return (
    <Screen header={header} scroll={false}>
      <View style={[styles.body, trayBeside && styles.sideBySide]}>
        <PaintableMonth
          month={month}
          weekStart={weekStart}
          today={today}
          rowHeight={format.rowHeight}
          cellFor={day => ({
            ...rotaCell(unsavedDay(drawnOn, day), format),
            selected: fill.draft.has(day),
          })}
          onHover={fill.hover}
          onLift={fill.lift}
          onPaint={fill.brush ? fill.paint : setNewDutyDates}
        />
        <FillInTray
          besideMonth={trayBeside}
          saveLabel={saveWording(rota, fill.draft)}
          canSave={fill.draft.size > 0}
          canUndo={fill.canUndo}
          onSave={save}
          onUndo={fill.undo}
        >
          <PaintHint
            guidance={guidanceFor(fill.brush)}
            replaced={fill.replaced}
            onKeepBoth={fill.keepBoth}
          />
          <DutyPalette
            besideMonth={trayBeside}
            duties={fill.duties}
            brush={fill.brush}
            clock={format.clock}
            onPick={fill.setBrush}
            onNewDuty={() => setNewDutyDates([])}
          />
        </FillInTray>
      </View>
      {newDutyDates && (
        <DutySheet
          clock={format.clock}
          onDone={duty => fill.addDuty(duty, newDutyDates)}
          onClose={() => setNewDutyDates(undefined)}
        />
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export default memo(FillInScreen);

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});

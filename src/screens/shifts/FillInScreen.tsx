import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rotaCell } from '../../components/calendar/rotaCell';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import LeaveDialog from '../../components/common/LeaveDialog';
import Screen from '../../components/common/Screen';
import DutyPalette from '../../components/shifts/DutyPalette';
import DutySheet from '../../components/shifts/DutySheet';
import PaintableMonth from '../../components/shifts/PaintableMonth';
import PaintHint from '../../components/shifts/PaintHint';
import { RADIUS, SPACE } from '../../constants/layout';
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
import { themedStyles } from '../../hooks/useTheme';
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
    : 'Make a duty with New duty, then tap its dates.';
}

function FillInScreen({ route: { params } }: RootProps<'FillIn'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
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

  const undo = {
    icon: Undo2,
    label: 'Undo',
    disabled: !fill.canUndo,
    onPress: fill.undo,
  };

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
        <>
          <IconButton
            variant="header"
            icon={ChevronLeft}
            label="Previous month"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <IconButton
            variant="header"
            icon={ChevronRight}
            label="Next month"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </>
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
        <View
          style={[
            trayBeside ? styles.sideTray : styles.tray,
            isWide && styles.slimTray,
            { paddingBottom: Math.max(bottom, SPACE.md) },
          ]}
        >
          <PaintHint
            guidance={guidanceFor(fill.brush)}
            replaced={fill.replaced}
            onKeepBoth={fill.keepBoth}
          />
          <DutyPalette
            duties={fill.duties}
            brush={fill.brush}
            clock={format.clock}
            onPick={fill.setBrush}
            onNewDuty={() => setNewDutyDates([])}
          />
          <View style={styles.buttons}>
            {isNarrow ? (
              <IconButton {...undo} variant="tinted" />
            ) : (
              <View style={styles.undo}>
                <Button {...undo} variant="outline" repeats />
              </View>
            )}
            <View style={styles.save}>
              <Button
                label={saveWording(rota, fill.draft)}
                compact={isNarrow}
                disabled={fill.draft.size === 0}
                onPress={save}
              />
            </View>
          </View>
        </View>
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

const useStyles = themedStyles(palette => {
  const tray = {
    paddingHorizontal: SPACE.md,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  };
  return {
    body: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    tray: {
      ...tray,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    sideTray: {
      ...tray,
      width: 390,
      maxWidth: '48%',
      margin: SPACE.sm,
      borderRadius: RADIUS.card,
    },
    slimTray: { width: 300 },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingTop: SPACE.sm,
      paddingHorizontal: SPACE.xs,
    },
    undo: { flex: 2 },
    save: { flex: 3 },
  };
});

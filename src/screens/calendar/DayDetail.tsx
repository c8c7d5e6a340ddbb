import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import DayAlarms from '../../components/alarms/DayAlarms';
import DayBills from '../../components/bills/DayBills';
import DayEntryList from '../../components/calendar/DayEntryList';
import Card from '../../components/common/Card';
import Coin from '../../components/common/Coin';
import ListRow from '../../components/common/ListRow';
import OverlapNote from '../../components/overlap/OverlapNote';
import { currencySymbol } from '../../domain/money/currencies';
import { rotaName } from '../../domain/shifts/dutyWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectDayEntries,
  selectFocusedDay,
  selectShownComparison,
  selectShownPerson,
  selectView,
} from '../../store/selectors/calendar';
import { selectPaydayOn } from '../../store/selectors/pay';
import { selectCurrency } from '../../store/selectors/surroundings';
import { closeDay } from '../../store/thunks/calendar';
import type { RotaShift } from '../../types/rota';

/** Everything on the focused day: the body of its sheet, its pane and the day view. */
function DayDetail() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const day = useAppSelector(selectFocusedDay);
  const isDayView = useAppSelector(selectView) === 'day';
  const comparison = useAppSelector(selectShownComparison);
  const shown = useAppSelector(selectShownPerson) ?? null;
  const entries = useAppSelector(selectDayEntries);
  const payday = useAppSelector(state => selectPaydayOn(state, day));
  const currency = useAppSelector(selectCurrency);

  const edit = ({ personId, date, id }: RotaShift) => {
    dispatch(closeDay());
    navigation.navigate('ShiftEditor', { personId, date, shiftId: id });
  };

  return (
    <>
      {comparison && !isDayView && (
        <OverlapNote comparison={comparison} day={day} />
      )}
      {isDayView && !comparison ? (
        <>
          <DayEntryList
            title={rotaName(shown ?? undefined)}
            entries={entries.filter(({ person }) => person === shown)}
            onPressShift={edit}
          />
          <DayEntryList
            title="Everyone else"
            entries={entries.filter(({ person }) => person !== shown)}
            onPressShift={edit}
          />
        </>
      ) : (
        <DayEntryList title="Shifts" entries={entries} onPressShift={edit} />
      )}
      <DayAlarms day={day} onLeave={() => dispatch(closeDay())} />
      <DayBills day={day} onLeave={() => dispatch(closeDay())} />
      {payday && (
        <Card divided>
          <ListRow
            leading={<Coin symbol={currencySymbol(currency)} size={28} />}
            title={payday.reason ? `Payday, ${payday.reason}` : 'Payday'}
          />
        </Card>
      )}
    </>
  );
}

export default memo(DayDetail);

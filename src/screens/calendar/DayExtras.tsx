import { memo } from 'react';
import DayAlarms from '../../components/alarms/DayAlarms';
import DayBills from '../../components/bills/DayBills';
import PaydayCard from '../../components/pay/PaydayCard';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectFocusedDay } from '../../store/selectors/calendar';
import { closeDay } from '../../store/thunks/calendar';

/** The focused day's alarms, bills and pay. */
function DayExtras() {
  const dispatch = useAppDispatch();
  const day = useAppSelector(selectFocusedDay);
  const leave = () => dispatch(closeDay());
  return (
    <>
      <DayAlarms day={day} onLeave={leave} />
      <DayBills day={day} onLeave={leave} />
      <PaydayCard day={day} />
    </>
  );
}

export default memo(DayExtras);

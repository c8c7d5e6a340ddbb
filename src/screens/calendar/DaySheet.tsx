import { memo } from 'react';
import Sheet from '../../components/common/Sheet';
import { longDay } from '../../domain/dayWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectOpenDay } from '../../store/selectors/calendar';
import { closeDay } from '../../store/thunks/calendar';
import DayActions from './DayActions';
import DayExtras from './DayExtras';
import DayShifts from './DayShifts';

function DaySheet() {
  const dispatch = useAppDispatch();
  const day = useAppSelector(selectOpenDay);
  return (
    day !== null && (
      <Sheet
        title={longDay(day)}
        onClose={() => dispatch(closeDay())}
        footer={<DayActions />}
      >
        <DayShifts />
        <DayExtras />
      </Sheet>
    )
  );
}

export default memo(DaySheet);

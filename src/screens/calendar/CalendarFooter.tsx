import { useNavigation } from '@react-navigation/native';
import { Activity, memo } from 'react';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import TopicTile from '../../components/common/TopicTile';
import DueTotalRow from '../../components/money/DueTotalRow';
import NextFreeCard from '../../components/overlap/NextFreeCard';
import KnownCard from '../../components/people/KnownCard';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectShownComparison,
  selectShownPerson,
} from '../../store/selectors/calendar';
import { selectHasOwnShifts, selectPeople } from '../../store/selectors/rotas';
import { showInCalendar } from '../../store/thunks/calendar';

/** The cards of the other rotas wait out of sight, so that a switch builds none. */
function CalendarFooter() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const comparison = useAppSelector(selectShownComparison);
  const person = useAppSelector(selectShownPerson);
  const isEmpty = !useAppSelector(selectHasOwnShifts);
  const [firstPerson] = useAppSelector(selectPeople);
  const described = person ?? firstPerson;
  return (
    <>
      {comparison && (
        <NextFreeCard
          comparison={comparison}
          onPressDay={date => dispatch(showInCalendar({ date, openDay: true }))}
        />
      )}
      <Activity mode={person ? 'visible' : 'hidden'}>
        {described && <KnownCard person={described} />}
      </Activity>
      <Activity mode={person || comparison ? 'hidden' : 'visible'}>
        {isEmpty && (
          <Card divided>
            <ListRow
              leading={<TopicTile topic="shifts" />}
              title="Add your first shift"
              detail="Enter one, or a pattern that repeats"
              onPress={() =>
                navigation.navigate('ShiftEditor', { personId: null })
              }
            />
          </Card>
        )}
        <DueTotalRow />
      </Activity>
    </>
  );
}

export default memo(CalendarFooter);

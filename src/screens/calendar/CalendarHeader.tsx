import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import RotaSwitch from '../../components/calendar/RotaSwitch';
import Header from '../../components/common/Header';
import HeaderArrows from '../../components/common/HeaderArrows';
import IconButton from '../../components/common/IconButton';
import { SPACE } from '../../constants/layout';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import {
  selectCalendarChoice,
  selectView,
} from '../../store/selectors/calendar';
import { selectPeople } from '../../store/selectors/rotas';
import { dayToShare, expectRota, tapRota } from '../../store/thunks/calendar';
import type { RotaId } from '../../types/records/rota';
import CalendarTitle from './CalendarTitle';

interface Props {
  onBeginTurn(count: number): void;
  onTurn(count: number): void;
}

function Rotas() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const people = useAppSelector(selectPeople);
  const { overlap, comparedIds, personId } =
    useAppSelector(selectCalendarChoice);
  return (
    <RotaSwitch
      people={people}
      shownIds={overlap ? [null, ...comparedIds] : [personId]}
      onPressIn={useCallback(
        (id: RotaId) => dispatch(expectRota(id)),
        [dispatch],
      )}
      onPress={useCallback((id: RotaId) => dispatch(tapRota(id)), [dispatch])}
      onAddPerson={useCallback(
        () => navigation.navigate('AddPerson'),
        [navigation],
      )}
    />
  );
}

function CalendarHeader({ onBeginTurn, onTurn }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const view = useAppSelector(selectView);
  const { isShort, isTablet } = useLayout();
  const oneLine = isTablet || isShort;
  const share = () =>
    navigation.navigate('ShareCard', { date: dispatch(dayToShare()) });
  return (
    <Header
      titleNode={
        <View style={styles.line}>
          <CalendarTitle />
          {oneLine && <Rotas />}
        </View>
      }
      actions={
        <>
          <HeaderArrows noun={view} onPressIn={onBeginTurn} onTurn={onTurn} />
          <IconButton
            variant="header"
            icon={Share2}
            label="Share my rota"
            onPress={share}
          />
        </>
      }
    >
      {!oneLine && <Rotas />}
    </Header>
  );
}

export default memo(CalendarHeader);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { knownUntil, OPEN_ENDED } from '../../domain/people/known';
import { knownInWords, updatedInWords } from '../../domain/people/knownWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { selectRota } from '../../store/selectors/rotas';
import { selectToday } from '../../store/selectors/surroundings';
import { askForMore } from '../../store/thunks/people';
import type { Person } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

interface Props {
  person: Person;
}

/** Under a person's calendar: how far their rota goes, and how to get more of it. */
function KnownCard({ person }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayout();
  const rota = useAppSelector(state => selectRota(state, person.id));
  const today = useAppSelector(selectToday);
  const until = knownUntil(rota);
  const runsOut = until !== OPEN_ENDED;
  const hint = until
    ? 'Hatched days are not shared'
    : 'Tap a day to add their shifts';
  const request = runsOut && (
    <Button
      compact
      variant="ghost"
      label={until ? 'Ask for more' : 'Ask for it'}
      onPress={() => dispatch(askForMore(person.id))}
    />
  );
  return (
    <Card divided>
      <ListRow
        title={knownInWords(rota, today)}
        detail={runsOut ? hint : updatedInWords(person, rota, today)}
        leading={<Avatar person={person} />}
        onPress={() =>
          navigation.navigate('PersonDetail', { personId: person.id })
        }
        control={!isNarrow && request}
      />
      {isNarrow && request}
    </Card>
  );
}

export default memo(KnownCard);

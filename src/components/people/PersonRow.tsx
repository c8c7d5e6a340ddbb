import { memo } from 'react';
import { standingInWords } from '../../domain/people/knownWords';
import { useAppSelector } from '../../hooks/store';
import { selectRota } from '../../store/selectors/rotas';
import { selectToday } from '../../store/selectors/surroundings';
import type { Person } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';

interface Props {
  person: Person;
  onPress(): void;
}

function PersonRow({ person, onPress }: Props) {
  const rota = useAppSelector(state => selectRota(state, person.id));
  const today = useAppSelector(selectToday);
  return (
    <ListRow
      title={person.name}
      detail={standingInWords(person, rota, today)}
      leading={<Avatar person={person} size={40} />}
      onPress={onPress}
    />
  );
}

export default memo(PersonRow);

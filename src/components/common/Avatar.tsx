import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { ON_PERSON, personColor } from '../../constants/colors';
import { initialsOf } from '../../domain/people/initials';
import { initialOf } from '../../domain/words';
import { useAppSelector } from '../../hooks/store';
import { selectPeople } from '../../store/selectors/rotas';
import type { Person } from '../../types/records/rota';
import IconTile from './IconTile';

interface Props {
  /** `null` is the user. */
  person: Pick<Person, 'id' | 'name' | 'colour'> | null;
  size?: number;
}

function Avatar({ person, size = 28 }: Props) {
  // Somebody who is only being previewed is not among the people yet.
  const initial = useAppSelector(state =>
    person
      ? (initialsOf(selectPeople(state)).get(person.id) ??
        initialOf(person.name))
      : '',
  );
  const share = size < 24 ? 0.6 : 0.44;
  return (
    <IconTile
      round
      size={size}
      icon={person ? undefined : User}
      letter={initial}
      letterShare={initial.length > 1 ? Math.min(share, 0.5) : share}
      tone={{ ink: ON_PERSON, fill: personColor(person) }}
    />
  );
}

export default memo(Avatar);

import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { ON_PERSON, personColor } from '../../constants/colors';
import { initialOf } from '../../domain/words';
import type { Person } from '../../types/records/rota';
import IconTile from './IconTile';

interface Props {
  /** `null` is the user. */
  person: Pick<Person, 'name' | 'colour'> | null;
  size?: number;
}

function Avatar({ person, size = 28 }: Props) {
  return (
    <IconTile
      round
      size={size}
      icon={person ? undefined : User}
      letter={person ? initialOf(person.name) : undefined}
      letterShare={size < 24 ? 0.6 : 0.44}
      tone={{ ink: ON_PERSON, fill: personColor(person) }}
    />
  );
}

export default memo(Avatar);

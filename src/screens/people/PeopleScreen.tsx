import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import PersonRow from '../../components/people/PersonRow';
import { useAppSelector } from '../../hooks/store';
import { selectPeople } from '../../store/selectors/rotas';
import type { RootProps } from '../../types/navigation';

function PeopleScreen({ navigation }: RootProps<'People'>) {
  const people = useAppSelector(selectPeople);
  const header = <Header title="People" onBack={navigation.goBack} />;
  const byName = (
    <Button
      label="Add person"
      icon={UserPlus}
      onPress={() => navigation.navigate('AddPerson')}
    />
  );
  const byCode = (
    <Button
      label="Import rota"
      variant="outline"
      icon={Download}
      onPress={() => navigation.navigate('ImportRota')}
    />
  );

  if (people.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Users}
          title="No people yet"
          message="Add a partner, friend or relative to see their rota and the days when you are free together."
        >
          {byName}
          {byCode}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Columns>
          {byCode}
          {byName}
        </Columns>
      }
    >
      <Card divided>
        {people.map(person => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() =>
              navigation.navigate('PersonDetail', { personId: person.id })
            }
          />
        ))}
      </Card>
    </Screen>
  );
}

export default memo(PeopleScreen);

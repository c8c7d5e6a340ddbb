import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import ColourChoice from '../../components/people/ColourChoice';
import PersonHeader from '../../components/people/PersonHeader';
import RenameSheet from '../../components/people/RenameSheet';
import { TONES } from '../../constants/colors';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import { selectPeople, selectPerson } from '../../store/selectors/rotas';
import {
  askForMore,
  changePerson,
  removePerson,
} from '../../store/thunks/people';
import type { RootProps } from '../../types/navigation';

function PersonDetailScreen({ navigation, route }: RootProps<'PersonDetail'>) {
  const { personId } = route.params;
  const dispatch = useAppDispatch();
  const showInCalendar = useShowInCalendar();
  const people = useAppSelector(selectPeople);
  const stored = useAppSelector(state => selectPerson(state, personId));
  // Once removed, they stay on the screen while it slides away.
  const [asOpened] = useState(stored);
  const person = stored ?? asOpened;
  const [question, setQuestion] = useState<'rename' | 'remove'>();
  const dismiss = () => setQuestion(undefined);

  function remove() {
    dismiss();
    if (navigation.isFocused()) {
      navigation.goBack();
      dispatch(removePerson(personId));
    }
  }

  if (!person) {
    return null;
  }
  return (
    <Screen
      header={
        <PersonHeader
          person={person}
          onBack={navigation.goBack}
          onRename={() => setQuestion('rename')}
        />
      }
    >
      <Card divided>
        <ListRow
          title="View rota"
          leading={<IconTile icon={CalendarDays} tone={TONES.violet} />}
          onPress={() => showInCalendar({ personId })}
        />
        <ListRow
          title="Update from a code"
          detail="See what changes before you import"
          leading={<IconTile icon={Download} tone={TONES.cyan} />}
          onPress={() => navigation.navigate('ImportRota', { personId })}
        />
        <ListRow
          title="Ask for more"
          detail="Send them a short request"
          leading={<IconTile icon={Send} tone={TONES.amber} />}
          onPress={() => dispatch(askForMore(personId))}
        />
      </Card>
      <Section title="Colour">
        <Card>
          <ColourChoice
            value={person.colour}
            onChange={colour => dispatch(changePerson(personId, { colour }))}
          />
        </Card>
      </Section>
      <Button
        label="Remove person"
        variant="danger"
        icon={Trash}
        onPress={() => setQuestion('remove')}
      />
      {question === 'rename' && (
        <RenameSheet
          person={person}
          people={people}
          onRename={name => dispatch(changePerson(personId, { name }))}
          onClose={dismiss}
        />
      )}
      <ConfirmDialog
        danger
        visible={question === 'remove'}
        title={`Remove ${person.name}?`}
        message="Their shifts and patterns are removed too. Your own rota stays as it is."
        confirmLabel="Remove"
        onConfirm={remove}
        onCancel={dismiss}
      />
    </Screen>
  );
}

export default memo(PersonDetailScreen);

import { useIsFocused } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import { memo } from 'react';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import FormScreen from '../../components/common/FormScreen';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import NameField from '../../components/people/NameField';
import { TONES } from '../../constants/colors';
import { nameFormSchema } from '../../domain/people/people';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import { selectPeople } from '../../store/selectors/rotas';
import { addPerson } from '../../store/thunks/people';
import type { RootProps } from '../../types/navigation';

function AddPersonScreen({ navigation, route }: RootProps<'AddPerson'>) {
  const dispatch = useAppDispatch();
  const showInCalendar = useShowInCalendar();
  const people = useAppSelector(selectPeople);
  const form = useForm(nameFormSchema(people), { name: '' });
  // An import that finishes on top of this screen closes it with no question.
  const guard = useLeaveGuard(useIsFocused() && form.dirty);

  const save = form.submit(({ name }) => {
    const personId = dispatch(addPerson(name));
    guard.leave(() => showInCalendar({ personId }));
  });

  const importRota = (paste: boolean) =>
    navigation.navigate('ImportRota', { paste, name: form.values.name.trim() });

  return (
    <FormScreen
      title="New person"

      guard={guard}
      saveLabel="Add person"
      onSave={save}
    >
      {route.params?.forOverlap && (
        <Banner
          title="Overlap needs a second rota"
          message="Add someone, and it marks the days when you are both free."
        />
      )}
      <Section title="Enter their rota yourself">
        <Text tone="quiet">
          They don’t need the app. Add their shifts and patterns as you do your
          own.
        </Text>
        <NameField {...form.field('name')} onSubmitEditing={save} />
      </Section>
      <Section title="Or use a rota they sent">
        <Card divided>
          <ListRow
            title="Paste rota code"
            detail="Copy their whole message first"
            leading={<IconTile icon={ClipboardPaste} tone={TONES.violet} />}
            onPress={() => importRota(true)}
          />
          <ListRow
            title="Import rota"
            detail="From a rota file or a code"
            leading={<IconTile icon={Download} tone={TONES.cyan} />}
            onPress={() => importRota(false)}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default memo(AddPersonScreen);

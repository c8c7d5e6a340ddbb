import { memo } from 'react';
import { nameFormSchema } from '../../domain/people/people';
import { useForm } from '../../hooks/useForm';
import type { Person } from '../../types/records/rota';
import FormSheet from '../common/FormSheet';
import NameField from './NameField';

interface Props {
  person: Person;
  people: readonly Person[];
  onRename(name: string): void;
  onClose(): void;
}

function RenameSheet({ person, people, onRename, onClose }: Props) {
  const others = people.filter(other => other.id !== person.id);
  const form = useForm(nameFormSchema(others), { name: person.name });
  const save = form.submit(({ name }) => {
    onRename(name);
    onClose();
  });
  return (
    <FormSheet
      title="Rename"
      saveLabel="Save name"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}
    >
      <NameField autoFocus {...form.field('name')} onSubmitEditing={save} />
    </FormSheet>
  );
}

export default memo(RenameSheet);

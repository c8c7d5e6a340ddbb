import { memo, useState } from 'react';
import { nameFormSchema } from '../../domain/people/people';
import { useForm } from '../../hooks/useForm';
import type { Person } from '../../types/records/rota';
import Button from '../common/Button';
import LeaveDialog from '../common/LeaveDialog';
import Sheet from '../common/Sheet';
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
  const [asking, setAsking] = useState(false);
  const save = form.submit(({ name }) => {
    onRename(name);
    onClose();
  });
  return (
    <>
      <Sheet
        title="Rename"
        onClose={form.dirty ? () => setAsking(true) : onClose}
        footer={<Button label="Save name" onPress={save} />}
      >
        <NameField autoFocus {...form.field('name')} onSubmitEditing={save} />
      </Sheet>
      <LeaveDialog
        guard={{ asking, stay: () => setAsking(false), discard: onClose }}
      />
    </>
  );
}

export default memo(RenameSheet);

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import Field, { type FieldWords } from './Field';
import FieldFace from './FieldFace';
import Sheet from './Sheet';
import Touchable from './Touchable';

interface Props extends FieldWords {
  /** What is chosen, if anything is. */
  chosen?: string;
  leading?: ReactNode;
  children(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
function SheetField({ chosen, leading, children, ...words }: Props) {
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const wording = chosen ?? 'Choose';
  return (
    <Field {...words}>
      <Touchable
        aria-label={`${words.label}, ${wording}`}
        aria-expanded={choosing}
        onPress={() => setChoosing(true)}
      >
        <FieldFace
          wording={wording}
          blank={!chosen}
          invalid={!!words.error}
          leading={leading}
          icon={ChevronDown}
        />
      </Touchable>
      {choosing && (
        <Sheet title={words.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}

export default memo(SheetField);

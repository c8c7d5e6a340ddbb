import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { TONES, type Tone } from '../../constants/colors';
import Card from './Card';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';
import Text from './Text';

export interface Choice {
  label: string;
  onPress(): void;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  danger?: boolean;
}

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  choices: readonly Choice[];
  /** Also runs before the chosen answer does. */
  onClose(): void;
}

function ChoiceSheet({ visible, title, message, choices, onClose }: Props) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {!!message && <Text tone="quiet">{message}</Text>}
      <Card divided>
        {choices.map(
          ({ label, onPress, detail, icon, tone, danger }, place) => (
            <ListRow
              key={place}
              title={label}
              detail={detail}
              danger={danger}
              leading={
                icon && (
                  <IconTile icon={icon} tone={danger ? TONES.red : tone} />
                )
              }
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ),
        )}
      </Card>
    </Sheet>
  );
}

export default memo(ChoiceSheet);

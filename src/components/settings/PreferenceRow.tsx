import type { LucideIcon } from 'lucide-react-native';
import { memo, useState } from 'react';
import type { Tone } from '../../constants/colors';
import ChoiceList, { type Option } from '../common/ChoiceList';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

interface Props<Value> {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  options: readonly Option<Value>[];
  /** What following the device gives, where that is known. */
  deviceValue?: Value;
  /** Undefined follows the device. */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

const FOLLOW = 'Follow device';

function PreferenceRow<Value>({
  title,
  icon,
  tone,
  options,
  deviceValue,
  value,
  onChange,
}: Props<Value>) {
  const [choosing, setChoosing] = useState(false);
  const labelOf = (wanted?: Value) =>
    options.find(option => option.value === wanted)?.label;
  const suggested = labelOf(deviceValue);
  const following = suggested ? `${FOLLOW} · ${suggested}` : FOLLOW;
  return (
    <>
      <ListRow
        title={title}
        detail={labelOf(value) ?? following}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={title}
        onClose={() => setChoosing(false)}
      >
        <ChoiceList<Value | undefined>
          hideLabel
          label={title}
          options={[
            { value: undefined, label: FOLLOW, detail: suggested },
            ...options,
          ]}
          value={value}
          onChange={picked => {
            setChoosing(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </>
  );
}

export default memo(PreferenceRow) as typeof PreferenceRow;

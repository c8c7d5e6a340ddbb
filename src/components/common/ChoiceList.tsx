import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Card from './Card';
import type { FieldWords } from './Field';
import ListRow from './ListRow';
import RadioField from './RadioField';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface OneOf<Value> extends FieldWords {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function ChoiceList<const Value>({
  options,
  value,
  onChange,
  ...words
}: OneOf<Value>) {
  const styles = useStyles();
  return (
    <RadioField {...words}>
      <Card divided>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            checked={option.value === value}
            title={option.label}
            detail={option.detail}
            leading={option.leading}
            trailing={
              <View
                style={[styles.ring, option.value === value && styles.chosen]}
              />
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
    </RadioField>
  );
}

export default memo(ChoiceList) as typeof ChoiceList;

const useStyles = themedStyles(palette => ({
  ring: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  chosen: { borderWidth: 7, borderColor: palette.link },
}));

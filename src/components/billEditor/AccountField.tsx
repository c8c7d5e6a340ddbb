import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ACCOUNT_KIND_NAMES, UNASSIGNED } from '../../domain/bills/billWords';
import { useAppSelector } from '../../hooks/store';
import { selectAccounts } from '../../store/selectors/money';
import IconButton from '../common/IconButton';
import SelectField from '../common/SelectField';
import AccountSheet from '../money/AccountSheet';

interface Props {
  value: string | null;
  onChange(accountId: string | null): void;
}

function AccountField({ value, onChange }: Props) {
  const [adding, setAdding] = useState(false);
  const accounts = useAppSelector(selectAccounts);
  const options = accounts.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    detail: ACCOUNT_KIND_NAMES[kind],
  }));
  return (
    <View style={styles.line}>
      <View style={styles.grown}>
        <SelectField<string | null>
          label="Payment account"
          options={[...options, { value: null, label: UNASSIGNED }]}
          value={accounts.some(({ id }) => id === value) ? value : null}
          onChange={onChange}
        />
      </View>
      <View style={styles.beside}>
        <IconButton
          variant="tinted"
          icon={Plus}
          label="Add account"
          onPress={() => setAdding(true)}
        />
      </View>
      {adding && (
        <AccountSheet onAdded={onChange} onClose={() => setAdding(false)} />
      )}
    </View>
  );
}

export default memo(AccountField);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  grown: { flex: 1 },
  beside: { paddingLeft: SPACE.sm, paddingBottom: SPACE.xs },
});

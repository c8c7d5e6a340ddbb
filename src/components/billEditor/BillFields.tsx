import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { datesMovedTo, type billFormSchema } from '../../domain/bills/billForm';
import { suggestedLogo } from '../../domain/bills/logos';
import { currencyOptions, currencySymbol } from '../../domain/money/currencies';
import type { useForm } from '../../hooks/useForm';
import Columns from '../common/Columns';
import DateField from '../common/DateField';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';
import AccountField from './AccountField';
import LogoChoice from './LogoChoice';
import RepeatsField from './RepeatsField';

interface Props {
  form: ReturnType<typeof useForm<typeof billFormSchema>>;
  homeCurrency: string;
  /** Shown under the last due date. */
  remaining?: string;
  /** Shown under the due date. */
  children?: ReactNode;
}

function BillFields({ form, homeCurrency, remaining, children }: Props) {
  const { name, currency, frequency, logoKey, from } = form.values;
  return (
    <>
      <View style={styles.line}>
        <LogoChoice
          name={name}
          value={logoKey ?? suggestedLogo(name)}
          onChange={chosen => form.set('logoKey', chosen)}
        />
        <View style={styles.grown}>
          <TextField
            label="Name"
            placeholder="Rent, energy, phone…"
            {...form.field('name')}
          />
        </View>
      </View>
      <Columns weights={[2, 1]}>
        <TextField
          label="Amount"
          inputMode="decimal"
          prefix={currencySymbol(currency)}
          {...form.field('amount')}
        />
        <SelectField
          label="Currency"
          options={currencyOptions(homeCurrency, currency)}
          {...form.field('currency')}
        />
      </Columns>
      <RepeatsField {...form.field('frequency')} />
      <DateField
        label={from ? 'Due date' : 'First due date'}
        {...form.field('firstDue')}
        onChange={day => form.patch(datesMovedTo(form.values, day))}
      />
      {children}
      <AccountField {...form.field('accountId')} />
      {frequency !== 'once' && (
        <DateField
          label="Last due date"
          placeholder="No end"
          hint={remaining}
          onClear={() => form.set('lastDue', undefined)}
          {...form.field('lastDue')}
        />
      )}
    </>
  );
}

export default memo(BillFields);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md },
  grown: { flex: 1 },
});

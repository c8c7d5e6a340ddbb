import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { billFormSchema } from '../../domain/bills/billForm';
import type { BillPreview } from '../../domain/bills/editPreview';
import { suggestedLogo } from '../../domain/bills/logos';
import { currencyOptions, currencySymbol } from '../../domain/money/currencies';
import type { useForm } from '../../hooks/useForm';
import type { Day } from '../../types/days';
import Banner from '../common/Banner';
import Columns from '../common/Columns';
import DateField from '../common/DateField';
import SelectField from '../common/SelectField';
import TextField, { type TextFieldRef } from '../common/TextField';
import LogoChoice from './LogoChoice';
import RepeatsField from './RepeatsField';

interface Props {
  form: ReturnType<typeof useForm<typeof billFormSchema>>;
  homeCurrency: string;
  preview?: BillPreview;
  /** The currency of the bill's savings, if it has any. */
  savedIn?: string;
  onMove(firstDue: Day): void;
}

function BillFields({ form, homeCurrency, preview, savedIn, onMove }: Props) {
  const { name, currency, frequency, logoKey, from } = form.values;
  const amount = useRef<TextFieldRef>(null);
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
            next={amount}
            placeholder="Rent, energy, phone…"
            {...form.field('name')}
          />
        </View>
      </View>
      <Columns weights={[2, 1]}>
        <TextField
          ref={amount}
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
      {!!savedIn && savedIn !== currency && (
        <Banner
          kind="warning"
          message={`Savings in ${savedIn} are kept, but won’t count towards a bill in ${currency}.`}
        />
      )}
      <RepeatsField {...form.field('frequency')} />
      <DateField
        label={from ? 'Due date' : 'First due date'}
        {...form.field('firstDue')}
        onChange={onMove}
      />
      {frequency !== 'once' && (
        <DateField
          label="Last due date"
          placeholder="No end"
          hint={preview?.remaining}
          onClear={() => form.set('lastDue', undefined)}
          {...form.field('lastDue')}
        />
      )}
      {preview?.change && <Banner {...preview.change} />}
    </>
  );
}

export default memo(BillFields);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md },
  grown: { flex: 1 },
});

import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import AccountField from '../../components/billEditor/AccountField';
import BillFields from '../../components/billEditor/BillFields';
import BillSwitches from '../../components/billEditor/BillSwitches';
import DeleteBillQuestion from '../../components/billEditor/DeleteBillQuestion';
import PastDatesQuestion from '../../components/billEditor/PastDatesQuestion';
import FormScreen from '../../components/common/FormScreen';
import IconButton from '../../components/common/IconButton';
import {
  answersFor,
  billFormSchema,
  type BillAnswers,
  type BillEntry,
} from '../../domain/bills/billForm';
import { previewOf } from '../../domain/bills/editPreview';
import { hasPayments, newPastDates } from '../../domain/bills/edits';
import { datesAfterMove } from '../../domain/bills/formDates';
import { shortDay } from '../../domain/dayWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectLedger } from '../../store/selectors/money';
import { selectHasSavings } from '../../store/selectors/savings';
import {
  selectCurrency,
  selectToday,
} from '../../store/selectors/surroundings';
import { removeBill, saveBill } from '../../store/thunks/money';
import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { RootProps } from '../../types/navigation';

function BillEditorScreen({ navigation, route }: RootProps<'BillEditor'>) {
  const { billId, date, accountId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(selectCurrency);
  const ledger = useAppSelector(state => selectLedger(state, billId));
  const form = useForm(billFormSchema, (): BillAnswers =>
    ledger
      ? answersFor(ledger.bill, date)
      : {
          name: '',
          amount: '',
          currency,
          frequency: 'monthly',
          firstDue: date ?? today,
          accountId: accountId ?? null,
        },
  );
  const guard = useLeaveGuard(form.dirty);
  const [pastDates, setPastDates] = useState<Day[]>();
  const [deleting, setDeleting] = useState(false);
  const hasSavings = useAppSelector(
    state => !!billId && selectHasSavings(state, billId),
  );
  const preview = previewOf(ledger, form.values, today);

  function move(firstDue: Day) {
    form.patch(datesAfterMove(ledger, form.values, firstDue, today));
  }

  function finish(entry: BillEntry, paidBefore?: Day) {
    dispatch(saveBill(billId, entry, paidBefore));
    guard.leave();
  }

  function erase(saved: Ledger, keepHistory: boolean) {
    setDeleting(false);
    dispatch(removeBill(saved, keepHistory));
    guard.leave(() => navigation.popToTop());
  }

  const save = form.submit(entry => {
    const dates = newPastDates(ledger, entry, today);
    if (dates.length === 0) {
      return finish(entry);
    }
    setPastDates(dates);
    return false;
  });

  return (
    <FormScreen
      title={billId ? 'Edit bill' : 'New bill'}
      eyebrow={billId && date && `${shortDay(date, today)} and later`}
      guard={guard}
      saveLabel="Save bill"
      onSave={save}
      actions={
        ledger && (
          <IconButton
            variant="header"
            icon={Trash}
            label="Delete bill"
            onPress={() =>
              hasPayments(ledger) || hasSavings
                ? setDeleting(true)
                : erase(ledger, false)
            }
          />
        )
      }
      aside={
        <>
          <AccountField {...form.field('accountId')} />
          <BillSwitches form={form} draft={preview?.draft} />
        </>
      }
    >
      <BillFields
        form={form}
        homeCurrency={currency}
        preview={preview}
        savedIn={hasSavings ? ledger?.bill.currency : undefined}
        onMove={move}
      />
      {pastDates && (
        <PastDatesQuestion
          dates={pastDates}
          today={today}
          onAnswer={paidBefore =>
            form.submit(entry => finish(entry, paidBefore))()
          }
          onClose={() => setPastDates(undefined)}
        />
      )}
      {ledger && deleting && (
        <DeleteBillQuestion
          ledger={ledger}
          hasSavings={hasSavings}
          onDelete={keepHistory => erase(ledger, keepHistory)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export default memo(BillEditorScreen);

import { memo } from 'react';
import { repeatInWords, UNASSIGNED } from '../../domain/bills/billWords';
import { termsOn } from '../../domain/bills/dueDates';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectAccounts } from '../../store/selectors/money';
import type { Day } from '../../types/days';
import type { Draft } from '../../types/records/kind';
import type { Bill } from '../../types/records/money';
import BillFigure from './BillFigure';

interface Props {
  bill: Draft<Bill>;
  today: Day;
}

/** What a bill costs at present, how often, and how it is paid. */
function BillSummary({ bill, today }: Props) {
  const account = useAppSelector(selectAccounts).find(
    ({ id }) => id === bill.accountId,
  );
  const terms = termsOn(bill, today);
  const repeat = repeatInWords(terms);
  const how = bill.autoPaid ? ' · Paid automatically' : '';
  return (
    <BillFigure
      bill={bill}
      caption={`${repeat} · ${account?.name ?? UNASSIGNED}${how}`}
      sum={moneyInWords(terms)}
      meaning={repeat}
    />
  );
}

export default memo(BillSummary);

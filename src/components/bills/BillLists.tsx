import { memo, type ReactNode } from 'react';
import { wasAutoPaid } from '../../domain/bills/ledger';
import { hasBills } from '../../domain/bills/standing';
import { dueHeading } from '../../domain/bills/totalWords';
import { useAppSelector } from '../../hooks/store';
import { selectNextPayday } from '../../store/selectors/pay';
import type { Standing } from '../../types/money';
import DueList from './DueList';

interface Props {
  standing: Standing;
  periodsAhead: number;
  /** Stands between what is still to pay and what is paid. */
  children?: ReactNode;
}

/** A pay period's due dates. */
function BillLists({ standing, periodsAhead, children }: Props) {
  const hasPayday = !!useAppSelector(selectNextPayday);
  const { overdue, due, onPayday, paid } = standing;
  const empty = hasBills(standing) ? 'Nothing to pay.' : undefined;
  if (periodsAhead > 0) {
    return (
      <>
        <DueList title="To pay" dues={due} empty={empty} />
        <DueList title="Due on the payday after" dues={onPayday} />
        <DueList title="Already paid" dues={paid} />
        <DueList title="Overdue" dues={overdue} />
      </>
    );
  }
  const automatic = paid.filter(wasAutoPaid);
  const paidHeading = hasPayday ? 'Paid this period' : 'Paid lately';
  return (
    <>
      <DueList title="Overdue" dues={overdue} />
      <DueList title={dueHeading(hasPayday)} dues={due} empty={empty} />
      <DueList title="Due on payday" dues={onPayday} />
      {children}
      <DueList title="Paid automatically" dues={automatic} />
      <DueList
        title={automatic.length > 0 ? 'Also paid' : paidHeading}
        dues={paid.filter(each => !wasAutoPaid(each))}
      />
    </>
  );
}

export default memo(BillLists);

import Bell from 'lucide-react-native/icons/bell';
import { memo, useEffect, useState } from 'react';
import DueRow from '../../components/bills/DueRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { monthOf } from '../../domain/days';
import { monthTitle } from '../../domain/dayWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectNotices, selectUnreadIds } from '../../store/selectors/autoPaid';
import { readNotices } from '../../store/thunks/autoPaid';
import type { Due } from '../../types/money';

const ROWS = 40;

function PaidNoticesScreen() {
  const dispatch = useAppDispatch();
  const { close } = useLeaveGuard(false);
  const unreadIds = useAppSelector(selectUnreadIds);
  const [newIds] = useState(unreadIds);
  const [count, setCount] = useState(ROWS);
  const notices = useAppSelector(state => selectNotices(state, count + 1));

  useEffect(() => {
    dispatch(readNotices());
  }, [dispatch, unreadIds]);

  const shown = notices.slice(0, count);
  const titleOf = ({ id, date }: Due) =>
    newIds.includes(id) ? 'New' : monthTitle(monthOf(date));

  return (
    <Screen header={<Header title="Paid notices" onBack={close} />}>
      {shown.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No paid notices yet"
          message="Turn on “Paid automatically” for a bill. It is then marked paid on each due date, and listed here."
        />
      ) : (
        <Text variant="detail" tone="quiet">
          These were marked paid on their due dates. Untick any that did not go
          out.
        </Text>
      )}
      {[...new Set(shown.map(titleOf))].map(title => (
        <Section key={title} title={title}>
          <Card divided>
            {shown
              .filter(due => titleOf(due) === title)
              .map(due => (
                <DueRow key={due.id} due={due} />
              ))}
          </Card>
        </Section>
      ))}
      {notices.length > count && (
        <Button
          variant="outline"
          label="Show earlier notices"
          onPress={() => setCount(count + ROWS)}
        />
      )}
    </Screen>
  );
}

export default memo(PaidNoticesScreen);

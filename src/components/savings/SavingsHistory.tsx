import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { shortDay } from '../../domain/dayWords';
import { historyOf } from '../../domain/savings/history';
import { amountFor } from '../../domain/savings/savingsWords';
import { useAppDispatch } from '../../hooks/store';
import { useTheme } from '../../hooks/useTheme';
import { removeContribution } from '../../store/thunks/savings';
import type { Day } from '../../types/days';
import type { Contribution } from '../../types/records/savings';
import type { HistoryLine, Plan } from '../../types/savings';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import ShortList from '../common/ShortList';

interface Props {
  plan: Plan;
  today: Day;
}

function SavingsHistory({ plan, today }: Props) {
  const dispatch = useAppDispatch();
  const palette = useTheme();
  const [chosen, setChosen] = useState<Contribution>();

  const rowFor = (line: HistoryLine) => {
    const { title, changeMinor, contribution } = line;
    const amount = amountFor(plan.due, Math.abs(changeMinor));
    return (
      <ListRow
        key={line.id}
        title={title}
        detail={shortDay(line.date, today)}
        trailing={`${changeMinor < 0 ? '−' : '+'}${amount}`}
        control={
          <View style={styles.slot}>
            {contribution && (
              <IconButton
                icon={Trash}
                color={palette.quiet}
                label={`Remove ${amount}, ${title}`}
                onPress={() => setChosen(contribution)}
              />
            )}
          </View>
        }
      />
    );
  };

  return (
    <>
      <ShortList
        title="History"
        empty="Nothing put aside for this due date."
        items={historyOf(plan)}
        rowFor={rowFor}
      />
      {chosen && (
        <ConfirmDialog
          danger
          title={`Remove ${amountFor(plan.due, chosen.amountMinor)}?`}
          message={
            chosen.movedTo
              ? 'It goes back to the due date that it came from.'
              : 'It will no longer count as saved.'
          }
          confirmLabel="Remove"
          onCancel={() => setChosen(undefined)}
          onConfirm={() => {
            dispatch(removeContribution(plan, chosen));
            setChosen(undefined);
          }}
        />
      )}
    </>
  );
}

export default memo(SavingsHistory);

const styles = StyleSheet.create({
  slot: { width: SIZE.touch, marginRight: -SPACE.sm },
});

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { dayAndMonth } from '../../domain/dayWords';
import { totalInWords } from '../../domain/money/amounts';
import { movableFrom, spareIn } from '../../domain/savings/plan';
import { amountFor, stageInWords } from '../../domain/savings/savingsWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectPlan } from '../../store/selectors/savings';
import { moveToRenewal } from '../../store/thunks/savings';
import type { Day } from '../../types/days';
import type { Plan } from '../../types/savings';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface Props {
  plan: Plan;
  today: Day;
}

/** Why a plan has no steps, and any money that it is not counting. */
function PlanNotices({ plan, today }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { due, previous, stage, uncounted } = plan;
  const last = useAppSelector(state =>
    previous?.status === 'paid'
      ? selectPlan(state, due.bill.id, previous.period)
      : undefined,
  );
  const leftOver = last && movableFrom(last) > 0 ? spareIn(last) : 0;
  const spare = spareIn(plan);
  return (
    <>
      {(stage === 'saved' || stage === 'paid') && (
        <Card divided>
          <ListRow
            title={stageInWords(plan)}
            detail={spare > 0 ? `${amountFor(due, spare)} to spare` : undefined}
            leading={<IconTile icon={CircleCheck} tone={TONES.green} />}
          />
        </Card>
      )}
      {stage === 'noSchedule' && (
        <Banner
          message="Steps fall on your paydays, so the plan needs to know them."
          action={{
            label: 'Set your payday',
            onPress: () => navigation.navigate('PaySchedule'),
          }}
        />
      )}
      {['payInFull', 'overdue', 'short'].includes(stage) && (
        <Banner
          kind="warning"
          title={stageInWords(plan)}
          message={`You still need ${amountFor(due, plan.leftMinor)}.`}
        />
      )}
      {last && leftOver > 0 && (
        <Banner
          message={`${amountFor(due, leftOver)} was left over on ${dayAndMonth(last.due.date, today)}.`}
          action={{
            label: 'Carry it over',
            onPress: () =>
              dispatch(moveToRenewal(last, last.movedOnMinor + leftOver)),
          }}
        />
      )}
      {uncounted.length > 0 && (
        <Banner
          title={`${totalInWords(uncounted, due.currency)} is not counted`}
          message={`This bill is now in ${due.currency}. Include what that is worth in the saved amount.`}
        />
      )}
    </>
  );
}

export default memo(PlanNotices);

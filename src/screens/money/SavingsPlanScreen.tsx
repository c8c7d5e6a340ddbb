import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { memo } from 'react';
import ArrowStepper from '../../components/common/ArrowStepper';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import AddContribution from '../../components/savings/AddContribution';
import PlanBalances from '../../components/savings/PlanBalances';
import PlanNotices from '../../components/savings/PlanNotices';
import PlanProgress from '../../components/savings/PlanProgress';
import RenewalMove from '../../components/savings/RenewalMove';
import SavingsHistory from '../../components/savings/SavingsHistory';
import StepList from '../../components/savings/StepList';
import { roughDistance } from '../../domain/bills/billWords';
import { shortDayWithYear } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { selectPlan } from '../../store/selectors/savings';
import { selectToday } from '../../store/selectors/surroundings';
import type { Due } from '../../types/money';
import type { RootProps } from '../../types/navigation';

function SavingsPlanScreen({ navigation, route }: RootProps<'SavingsPlan'>) {
  const { billId, period } = route.params;
  const today = useAppSelector(selectToday);
  const plan = useAppSelector(state => selectPlan(state, billId, period));

  if (!plan) {
    return (
      <Screen
        header={<Header title="Savings plan" onBack={navigation.goBack} />}
      >
        <EmptyState
          icon={PiggyBank}
          title="Nothing to save for"
          message="This bill has been deleted or has no due dates left."
        />
      </Screen>
    );
  }
  const showing = (due?: Due) =>
    due && (() => navigation.setParams({ period: due.period }));
  const shared = { plan, today };
  return (
    <Screen
      header={
        <Header title="Savings plan" onBack={navigation.goBack}>
          <PlanProgress plan={plan} />
        </Header>
      }
      aside={
        <>
          <RenewalMove plan={plan} />
          <SavingsHistory {...shared} />
        </>
      }
      footer={plan.stage !== 'paid' && <AddContribution {...shared} />}
    >
      <ArrowStepper
        noun="due date"
        title={`Due ${shortDayWithYear(plan.due.date)}`}
        detail={roughDistance(plan.due.date, today)}
        onPrevious={showing(plan.previous)}
        onNext={showing(plan.renewal)}
      />
      <PlanNotices {...shared} />
      <PlanBalances plan={plan} />
      <StepList {...shared} />
    </Screen>
  );
}

export default memo(SavingsPlanScreen);

import { fridayPay, insurance } from '../../../test/support/savings';
import { launchStore } from '../../../test/support/services';
import { commit } from '../commit';
import { selectLedger } from '../selectors/money';
import { selectHasSavings, selectPlan } from '../selectors/savings';
import { removeBill } from './money';
import { setSavedAmount } from './savings';

test('a deleted bill’s savings go even where its history is kept', async () => {
  const { dispatch, getState } = await launchStore();
  dispatch(commit([fridayPay, insurance()]));
  dispatch(setSavedAmount(selectPlan(getState(), 'car'), 5000));
  expect(selectHasSavings(getState(), 'car')).toBe(true);
  dispatch(removeBill(selectLedger(getState(), 'car'), true));
  expect(selectHasSavings(getState(), 'car')).toBe(false);
});

import { isAccountNameTaken } from './accountForm';

test('an account cannot take the name of another card', () => {
  const taken = name => isAccountNameTaken(name, [{ name: 'Joint' }]);
  expect(['joint', 'Unassigned', 'Savings'].map(taken)).toEqual([
    true,
    true,
    false,
  ]);
});

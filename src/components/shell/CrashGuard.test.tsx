import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import CrashGuard from './CrashGuard';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

afterEach(() => jest.restoreAllMocks());

test('a screen that throws gives way to Try again, until it can be shown', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) {
      throw new Error('No such bill');
    }
    return <Text>Today</Text>;
  }
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <CrashGuard>
        <Fragile />
      </CrashGuard>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Banner from './Banner';

test('a screen reader is told of an error once, and not of a note', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(<Banner message="Choose a file." />);
  const fault = { title: 'Incorrect passphrase', message: 'Nothing changed.' };
  rerender(<Banner kind="error" {...fault} />);
  rerender(<Banner kind="error" {...fault} action={{ label: 'Retry' }} />);
  expect(announce.mock.calls).toEqual([
    ['Incorrect passphrase. Nothing changed.'],
  ]);
});

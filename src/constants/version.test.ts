import { version } from '../../package.json';
import { VERSION } from './version';

test('the app shows the version in package.json', () => {
  expect(VERSION).toBe(version);
});

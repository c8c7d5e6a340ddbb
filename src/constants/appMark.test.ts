import { readFileSync } from 'node:fs';
import { APP_MARK } from './appMark';

test('the mark in the app is the icon’s drawing', () => {
  const paths = readFileSync('design/icon.svg', 'utf8').matchAll(
    /<path fill="(.+?)".* d="(.+?)"/g,
  );
  expect(APP_MARK).toEqual([...paths].map(([, fill, d]) => ({ fill, d })));
});

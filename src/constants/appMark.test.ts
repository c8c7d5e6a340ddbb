import { readXml } from '../../scripts/readXml';
import { APP_MARK } from './appMark';

test('the mark in the app is the icon’s drawing', () => {
  const drawn = readXml('design/icon.svg')
    .filter(({ tag }) => tag === 'path')
    .map(({ attributes: { fill, d } }) => ({ fill, d }));
  expect(APP_MARK).toEqual(drawn);
});

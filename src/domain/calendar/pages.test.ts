import { pagesAround, seated } from './pages';

test('six pages are kept ready, however many people there are', () => {
  const pages = pagesAround({ personId: 'e', month: '2027-01' }, [
    ...'abcdefghij',
  ]);
  expect(pages.map(page => `${page.personId} ${page.month}`)).toEqual([
    'e 2027-01',
    'e 2027-02',
    'null 2027-01',
    'd 2027-01',
    'f 2027-01',
    'e 2026-12',
  ]);
});

test('a wanted page keeps its seat, and the others are reused', () => {
  const wanted = [...'bcde'];
  expect(seated([...'abc'], 'b', wanted)).toEqual([...'abc']);
  expect(seated([...'abc'], 'd', wanted)).toEqual([...'dbc']);
  expect(seated([...'dbc'], 'e', wanted)).toEqual([...'dbce']);
});

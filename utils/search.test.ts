import { filterByQuery } from './search';

const ROWS = ['Renée D’Souza +919820012345', 'Kavya Patel +919123456780', 'प्रिया त्रिवेदी +919000000000'];

test.each(['RENEE', 'souza ren', "d'souza", '200 123', '098200', '+91 98200 12345', '९८२००'])(
  'filterByQuery finds one row for %j',
  (query) => {
    expect(filterByQuery(ROWS, query, (row) => row)).toEqual(['Renée D’Souza +919820012345']);
  },
);

test('filterByQuery matches Devanagari', () => {
  expect(filterByQuery(ROWS, 'त्रिवेदी', (row) => row)).toEqual(['प्रिया त्रिवेदी +919000000000']);
});

test('filterByQuery keeps every row for an empty query', () => {
  expect(filterByQuery(ROWS, '  ', (row) => row)).toEqual(ROWS);
});

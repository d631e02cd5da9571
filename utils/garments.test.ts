import { findGarmentType, isSameGarment, listTemplateKeys } from './garments';

test.each([
  ['Bridal lehenga', 'Lehenga'],
  ['SILK BLOUSE', 'Blouse'],
  ['2 blouses', 'Blouse'],
  ['Lehenga blouse', 'Blouse'],
  ['Blouse for lehenga', 'Blouse'],
  ['Lehnga with blouse', 'Lehenga'],
  ['Linen pants', 'Trousers'],
  ['Saree fall', undefined],
])('findGarmentType reads %j as %s', (text, expected) => {
  expect(findGarmentType(text)).toBe(expected);
});

test('an unknown garment gets the default template', () => {
  expect(listTemplateKeys('Jacket')).toEqual(['length', 'shoulder', 'bust', 'waist', 'hip', 'sleeve']);
});

test.each([
  ['Blouse', 'Silk blouse', true],
  ['Kurti', 'Gown', false],
  ['Jacket', ' jacket', true],
  ['Jacket', 'Skirt', false],
])('isSameGarment(%j, %j) is %s', (left, right, expected) => {
  expect(isSameGarment(left, right)).toBe(expected);
});

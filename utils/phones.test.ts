import { buildWhatsAppUrl, formatPhone, parsePhone, splitPhone } from './phones';

test.each([
  ['098200 12345', '+919820012345'],
  ['91 98200 12345', '+919820012345'],
  ['९८२००१२३४५', '+919820012345'],
  ['9123456780', '+919123456780'],
  ['+44 7400 123456', '+447400123456'],
  ['12345678', null],
])('parsePhone reads %j as %s', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each([
  ['+919845022314', '98450 22314'],
  ['+447400123456', '+44 7400 123456'],
])('formatPhone shows %s as %s', (e164, expected) => {
  expect(formatPhone(e164)).toBe(expected);
});

test('splitPhone separates the country from the number', () => {
  expect(splitPhone('+447400123456')).toEqual({ country: 'GB', number: '7400 123456' });
});

test('buildWhatsAppUrl keeps the message as text', () => {
  expect(buildWhatsAppUrl('+919845022314', 'R&B #142?')).toBe('https://wa.me/919845022314?text=R%26B%20%23142%3F');
});

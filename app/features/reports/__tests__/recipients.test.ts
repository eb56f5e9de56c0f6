import { mergeRecipients } from '../recipients';

it.each([
  'a@example.com,b@example.com',
  ' a@example.com ;; b@example.com; ',
  'a@example.com\r\nb@example.com\r\n',
  'a@example.com b@example.com',
  'a@example.com\tb@example.com',
  'A@Example.COM, b@example.com, a@example.com',
  'Area Manager <a@example.com>, <b@example.com>',
  'Area Manager <a@example.com> Site Staff <b@example.com>',
  '"Manager, Area" <a@example.com>, “Staff; Site” <b@example.com>',
  'Manager, Area <a@example.com>; Staff, Site <b@example.com>',
  'a@example.com, Site Staff <b@example.com>',
  'a@example.com <a@example.com>; mailto:b@example.com',
  "'a@example.com'; 'b@example.com'",
  '\u202Aa@example.com\u202C,\u00A0b@example.com',
])('reads two addresses from %j', (text) => {
  expect(mergeRecipients([], text)).toEqual({ recipients: ['a@example.com', 'b@example.com'] });
});

it("keeps an address's apostrophe and plus sign", () => {
  const address = "o'brien+walks@example.co.uk";

  expect(mergeRecipients([], address)).toEqual({ recipients: [address] });
});

it('does not repeat an existing recipient', () => {
  expect(mergeRecipients(['b@example.com'], 'a@example.com, B@example.com')).toEqual({
    recipients: ['b@example.com', 'a@example.com'],
  });
});

it.each([
  'office',
  'office@example',
  'office.example.com',
  'office@@example.com',
  'front office@example.com',
  'Office <office@example.com',
])('names the invalid entry %j', (entry) => {
  expect(mergeRecipients([], `a@example.com, ${entry}, b@example.com`)).toEqual({
    error: `“${entry}” isn't a valid email address.`,
  });
});

it('does not take a mistyped address for the surname of the next entry', () => {
  expect(mergeRecipients([], 'office.example.com, Site Staff <b@example.com>')).toEqual({
    error: "“office.example.com” isn't a valid email address.",
  });
});

it('names three of many invalid entries', () => {
  expect(mergeRecipients([], 'a;b;c;d;e')).toEqual({
    error: "“a”, “b”, “c” and 2 more aren't valid email addresses.",
  });
});

it('asks for an address when the text has only separators', () => {
  expect(mergeRecipients([], ' ,;\n')).toEqual({ error: 'Enter an email address.' });
});

it('says how many recipients exceed the limit', () => {
  const existing = Array.from({ length: 9 }, (_, index) => `user${index}@example.com`);

  expect(mergeRecipients(existing, 'a@example.com b@example.com')).toEqual({
    error: 'You can have up to 10 recipients. Remove 1.',
  });
});

import { codeField, emailField } from './signIn';

test.each([
  [' Name@Example.com ', 'name@example.com'],
  ['Ｎａｍｅ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'name@example.com'],
  ['\u202aname@example.com\u202c\n', 'name@example.com'],
  ["o'neil+upheld@mail.example.co.uk", "o'neil+upheld@mail.example.co.uk"],
  ['n@xn--bcher-kva.xn--p1ai', 'n@xn--bcher-kva.xn--p1ai'],
])('the address %j is read as %j', (typed, address) => {
  expect(emailField.parse(typed)).toBe(address);
});

test.each([
  ['  ', 'Enter your e-mail address.'],
  ['na me@example.com', 'An e-mail address has no spaces.'],
  ['a@example.com\r\nBcc: b@example.com', 'An e-mail address has no spaces.'],
  ['josé@example.com', 'Use an address in the letters a–z, without accents.'],
  ['name@example', 'Enter an address like name@example.com.'],
  ['name..x@example.com', 'Enter an address like name@example.com.'],
  ['a@example.com,b@example.com', 'Enter an address like name@example.com.'],
])('the address %j is refused with %j', (typed, message) => {
  expect(emailField.safeParse(typed).error?.issues[0]?.message).toBe(message);
});

test('an overlong address is refused for its length', () => {
  const { error } = emailField.safeParse(`${'a'.repeat(250)}@example.com`);
  expect(error?.issues[0]?.message).toBe('An e-mail address has at most 254 characters.');
});

test.each([' 042 519\n', '042-519', '042–519', '０４２ー５１９', '٠٤٢٥١٩', '۰۴۲۵۱۹', '०४२५१९', '๐๔๒๕๑๙'])(
  'the code %j is read as 042519',
  (typed) => expect(codeField.parse(typed)).toBe('042519'),
);

test.each(['', '04251', '0425190', 'o42519'])('%j is not a code', (typed) => {
  expect(codeField.safeParse(typed).error?.issues[0]?.message).toBe('Enter the 6 digits from the e-mail.');
});

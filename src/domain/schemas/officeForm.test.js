import * as v from 'valibot';

import {officeFormSchema} from './officeForm';

const IBAN = 'SA0380000000608010167519';

const parseIban = text => {
  const {output, issues} = v.safeParse(officeFormSchema.entries.iban, text);
  return issues ? issues[0].message : output;
};

test.each([
  IBAN,
  ' sa03 8000 0000 6080 1016 7519 ',
  'SA٠٣ ٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩',
  'SA03-8000-0000-6080-1016-7519',
  `IBAN ${IBAN}`,
  '\u200eIBAN: SA03\u00a08000\u00a00000\n6080 1016 7519',
])('the IBAN %j is stored compact', text => {
  expect(parseIban(text)).toBe(IBAN);
});

test('a blank IBAN is stored as null', () => {
  expect(parseIban('  ')).toBeNull();
});

test.each([
  ['0380000000608010167519', 'iban_format'],
  ['SA038000000060801016751', 'iban_length'],
  ['SA0380000000608010167591', 'iban_checksum'],
  ['SA038000000060801016751؟', 'iban_checksum'],
])('the IBAN %s is refused as %s', (text, errorCode) => {
  expect(parseIban(text)).toBe(errorCode);
});

test('only a leading "IBAN" is a label', () => {
  expect(parseIban(IBAN.replace('SA03', 'SA03 IBAN '))).toBe('iban_length');
});

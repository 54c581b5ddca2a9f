import {CURRENCIES} from '~translations/currencies';

import {formatAmountInWords} from './amountInWords';

test.each([
  [3000000, 'SAR', 'ثلاثون ألف ريال سعودي'],
  [150050, 'SAR', 'ألف وخمسمائة ريال سعودي وخمسون هللة'],
  [200000, 'SAR', 'ألفا ريال سعودي'],
  [100, 'SAR', 'ريال سعودي واحد'],
  [200, 'SAR', 'ريالان سعوديان'],
  [300, 'SAR', 'ثلاثة ريالات سعودية'],
  [1100, 'SAR', 'أحد عشر ريالًا سعوديًا'],
  [10000, 'SAR', 'مائة ريال سعودي'],
  [10100, 'SAR', 'مائة ريال سعودي وريال سعودي واحد'],
  [20000, 'SAR', 'مائتا ريال سعودي'],
  [1100000, 'SAR', 'أحد عشر ألف ريال سعودي'],
  [1150000, 'SAR', 'أحد عشر ألفًا وخمسمائة ريال سعودي'],
  [10100000, 'SAR', 'مائة ألف وألف ريال سعودي'],
  [10300000, 'SAR', 'مائة وثلاثة آلاف ريال سعودي'],
  [20000000, 'SAR', 'مائتا ألف ريال سعودي'],
  [200000000, 'SAR', 'مليونا ريال سعودي'],
  [1, 'SAR', 'هللة واحدة'],
  [2, 'SAR', 'هللتان'],
  [8, 'SAR', 'ثماني هللات'],
  [21, 'SAR', 'إحدى وعشرون هللة'],
  [150, 'KWD', 'دينار كويتي واحد وخمسمائة فلس'],
  [25, 'KWD', 'مائتان وخمسون فلسًا'],
  [1, 'BHD', 'عشرة فلوس'],
  [20, 'OMR', 'مائتا بيسة'],
  [575, 'EGP', 'خمسة جنيهات مصرية وخمسة وسبعون قرشًا'],
  [200, 'SYP', 'ليرتان سوريتان'],
  [300, 'SYP', 'ثلاث ليرات سورية'],
  [301300, 'LBP', 'ثلاثة آلاف وثلاث عشرة ليرة لبنانية'],
])('%i %s is "%s"', (amount, currency, expectedWords) => {
  expect(formatAmountInWords(amount, currency)).toBe(`فقط ${expectedWords} لا غير`);
});

test('every listed currency spells the maximum amount in Arabic letters only', () => {
  CURRENCIES.forEach(({code}) =>
    expect(formatAmountInWords(99999999999, code)).toMatch(/^[\u0621-\u0652 ]+$/),
  );
});

test('an unlisted currency is named by its code', () => {
  expect(formatAmountInWords(50000, 'JPY')).toBe('فقط خمسمائة JPY لا غير');
});

import {createFeminineNoun, createMasculineNoun} from './numberWords';

const RIYAL = createMasculineNoun('ريال', 'ريالان', 'ريالات', 'ريالًا');
const DIRHAM = createMasculineNoun('درهم', 'درهمان', 'دراهم', 'درهمًا');
const DINAR = createMasculineNoun('دينار', 'ديناران', 'دنانير', 'دينارًا');
const POUND = createMasculineNoun('جنيه', 'جنيهان', 'جنيهات', 'جنيهًا');
const LIRA = createFeminineNoun('ليرة', 'ليرتان', 'ليرات', 'ليرة');
const OUGUIYA = createFeminineNoun('أوقية', 'أوقيتان', 'أوقيات', 'أوقية');
const SHILLING = createMasculineNoun('شلن', 'شلنان', 'شلنات', 'شلنًا');
const FRANC = createMasculineNoun('فرنك', 'فرنكان', 'فرنكات', 'فرنكًا');
const DOLLAR = createMasculineNoun('دولار', 'دولاران', 'دولارات', 'دولارًا');
const EURO = createMasculineNoun('يورو', 'اثنان يورو', 'يورو', 'يورو');
const SHEKEL = createMasculineNoun('شيكل', 'شيكلان', 'شواكل', 'شيكلًا');
const RUPEE = createFeminineNoun('روبية', 'روبيتان', 'روبيات', 'روبية');
const YUAN = createMasculineNoun('يوان', 'يوانان', 'يوانات', 'يوانًا');

const HALALA = createFeminineNoun('هللة', 'هللتان', 'هللات', 'هللة');
const FILS = createMasculineNoun('فلس', 'فلسان', 'فلوس', 'فلسًا');
const BAISA = createFeminineNoun('بيسة', 'بيستان', 'بيسات', 'بيسة');
const PIASTRE = createMasculineNoun('قرش', 'قرشان', 'قروش', 'قرشًا');
const MILLIME = createMasculineNoun('مليم', 'مليمان', 'مليمات', 'مليمًا');
const CENTIME = createMasculineNoun('سنتيم', 'سنتيمان', 'سنتيمات', 'سنتيمًا');
const CENT = createMasculineNoun('سنت', 'سنتان', 'سنتات', 'سنتًا');
const PENNY = createMasculineNoun('بنس', 'بنسان', 'بنسات', 'بنسًا');
const AGORA = createFeminineNoun('أغورة', 'أغورتان', 'أغورات', 'أغورة');
const HUNDREDTH = createMasculineNoun(
  'جزء من مائة',
  'جزآن من مائة',
  'أجزاء من مائة',
  'جزءًا من مائة',
);

/** Appends a nationality adjective, given in the masculine singular, in agreement with each form. */
const addAdjective = (noun, adjective) => {
  const suffixes = noun.isFeminine ? ['ة', 'تان', 'ة', 'ة'] : ['', 'ان', 'ة', 'ًا'];
  const forms = [noun.singular, noun.dual, noun.plural, noun.accusative];
  const createNoun = noun.isFeminine ? createFeminineNoun : createMasculineNoun;
  return createNoun(...forms.map((form, index) => `${form} ${adjective}${suffixes[index]}`));
};

const createCurrency = (code, symbol, unit, subunit, subunitsPerUnit = 100) => ({
  code,
  symbol,
  name: unit.singular,
  unit,
  subunit,
  subunitsPerUnit,
});

/** Arab currencies first. */
export const CURRENCIES = [
  createCurrency('SAR', 'ر.س', addAdjective(RIYAL, 'سعودي'), HALALA),
  createCurrency('AED', 'د.إ', addAdjective(DIRHAM, 'إماراتي'), FILS),
  createCurrency('KWD', 'د.ك', addAdjective(DINAR, 'كويتي'), FILS, 1000),
  createCurrency('QAR', 'ر.ق', addAdjective(RIYAL, 'قطري'), DIRHAM),
  createCurrency('BHD', 'د.ب', addAdjective(DINAR, 'بحريني'), FILS, 1000),
  createCurrency('OMR', 'ر.ع', addAdjective(RIYAL, 'عماني'), BAISA, 1000),
  createCurrency('EGP', 'ج.م', addAdjective(POUND, 'مصري'), PIASTRE),
  createCurrency('JOD', 'د.أ', addAdjective(DINAR, 'أردني'), FILS, 1000),
  createCurrency('IQD', 'د.ع', addAdjective(DINAR, 'عراقي'), FILS, 1000),
  createCurrency('YER', 'ر.ي', addAdjective(RIYAL, 'يمني'), FILS),
  createCurrency('SYP', 'ل.س', addAdjective(LIRA, 'سوري'), PIASTRE),
  createCurrency('LBP', 'ل.ل', addAdjective(LIRA, 'لبناني'), PIASTRE),
  createCurrency('SDG', 'ج.س', addAdjective(POUND, 'سوداني'), PIASTRE),
  createCurrency('LYD', 'د.ل', addAdjective(DINAR, 'ليبي'), DIRHAM, 1000),
  createCurrency('TND', 'د.ت', addAdjective(DINAR, 'تونسي'), MILLIME, 1000),
  createCurrency('DZD', 'د.ج', addAdjective(DINAR, 'جزائري'), CENTIME),
  createCurrency('MAD', 'د.م', addAdjective(DIRHAM, 'مغربي'), CENTIME),
  createCurrency('MRU', 'أ.م', addAdjective(OUGUIYA, 'موريتاني'), HUNDREDTH),
  createCurrency('SOS', 'ش.ص', addAdjective(SHILLING, 'صومالي'), CENT),
  createCurrency('DJF', 'ف.ج', addAdjective(FRANC, 'جيبوتي'), CENTIME),
  createCurrency('KMF', 'ف.ق', addAdjective(FRANC, 'قمري'), CENTIME),
  createCurrency('USD', 'دولار', addAdjective(DOLLAR, 'أمريكي'), CENT),
  createCurrency('EUR', 'يورو', EURO, CENT),
  createCurrency('GBP', 'ج.إ', addAdjective(POUND, 'إسترليني'), PENNY),
  createCurrency('TRY', 'ل.ت', addAdjective(LIRA, 'تركي'), PIASTRE),
  createCurrency('ILS', 'شيكل', SHEKEL, AGORA),
  createCurrency('CHF', 'ف.س', addAdjective(FRANC, 'سويسري'), CENTIME),
  createCurrency('CAD', 'دولار', addAdjective(DOLLAR, 'كندي'), CENT),
  createCurrency('AUD', 'دولار', addAdjective(DOLLAR, 'أسترالي'), CENT),
  createCurrency('INR', 'روبية', addAdjective(RUPEE, 'هندي'), BAISA),
  createCurrency('PKR', 'روبية', addAdjective(RUPEE, 'باكستاني'), BAISA),
  createCurrency('CNY', 'يوان', addAdjective(YUAN, 'صيني'), HUNDREDTH),
];

/** A backup may hold any ISO 4217 code; an unlisted one is labelled with the code itself. */
export const getCurrency = code =>
  CURRENCIES.find(currency => currency.code === code) ??
  createCurrency(code, code, createMasculineNoun(code, `اثنان ${code}`, code, code), HUNDREDTH);

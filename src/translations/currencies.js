import {createNoun} from './numberWords';

const RIYAL = createNoun('ريال|ريالان|ريالات|ريالًا');
const DIRHAM = createNoun('درهم|درهمان|دراهم|درهمًا');
const DINAR = createNoun('دينار|ديناران|دنانير|دينارًا');
const POUND = createNoun('جنيه|جنيهان|جنيهات|جنيهًا');
const LIRA = createNoun('ليرة|ليرتان|ليرات|ليرة');
const OUGUIYA = createNoun('أوقية|أوقيتان|أوقيات|أوقية');
const SHILLING = createNoun('شلن|شلنان|شلنات|شلنًا');
const FRANC = createNoun('فرنك|فرنكان|فرنكات|فرنكًا');
const DOLLAR = createNoun('دولار|دولاران|دولارات|دولارًا');
const EURO = createNoun('يورو|اثنان يورو|يورو|يورو');
const SHEKEL = createNoun('شيكل|شيكلان|شواكل|شيكلًا');
const RUPEE = createNoun('روبية|روبيتان|روبيات|روبية');
const YUAN = createNoun('يوان|يوانان|يوانات|يوانًا');

const HALALA = createNoun('هللة|هللتان|هللات|هللة');
const FILS = createNoun('فلس|فلسان|فلوس|فلسًا');
const BAISA = createNoun('بيسة|بيستان|بيسات|بيسة');
const PIASTRE = createNoun('قرش|قرشان|قروش|قرشًا');
const MILLIME = createNoun('مليم|مليمان|مليمات|مليمًا');
const CENTIME = createNoun('سنتيم|سنتيمان|سنتيمات|سنتيمًا');
const CENT = createNoun('سنت|سنتان|سنتات|سنتًا');
const PENNY = createNoun('بنس|بنسان|بنسات|بنسًا');
const AGORA = createNoun('أغورة|أغورتان|أغورات|أغورة');
const HUNDREDTH = createNoun('جزء من مائة|جزآن من مائة|أجزاء من مائة|جزءًا من مائة');

/** Appends a nationality adjective, given in the masculine singular, in agreement with each form. */
const addAdjective = (noun, adjective) => {
  const suffixes = noun.isFeminine ? ['ة', 'تان', 'ة', 'ة'] : ['', 'ان', 'ة', 'ًا'];
  const forms = [noun.singular, noun.dual, noun.plural, noun.accusative];
  return createNoun(forms.map((form, index) => `${form} ${adjective}${suffixes[index]}`).join('|'));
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
  createCurrency(code, code, createNoun(`${code}|اثنان ${code}|${code}|${code}`), HUNDREDTH);

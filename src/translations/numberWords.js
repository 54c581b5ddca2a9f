/**
 * The forms of a counted noun, from "singular|dual|plural|accusative". The singular follows
 * hundreds and thousands, the plural follows 3 to 10, and the accusative follows 11 to 99.
 */
export const createNoun = forms => {
  const [singular, dual, plural, accusative] = forms.split('|');
  const isFeminine = singular.endsWith('ة');
  const one = `${singular} ${isFeminine ? 'واحدة' : 'واحد'}`;
  return {one, singular, dual, plural, accusative, isFeminine};
};

export const SCALES = [
  {value: 1_000_000, noun: {...createNoun('مليون|مليونان|ملايين|مليونًا'), one: 'مليون'}},
  {value: 1_000, noun: {...createNoun('ألف|ألفان|آلاف|ألفًا'), one: 'ألف'}},
];

export const NUMBER_WORDS = {
  and: 'و',
  enclose: words => `فقط ${words} لا غير`,
};

/** Replacements that bring n2words' output to the spelling used on cheques. */
export const CARDINAL_SPELLINGS = [
  [/مئتان/, 'مائتان'],
  [/ثمان$/, 'ثماني'],
  [/واحدة و/, 'إحدى و'],
];

/** A number's last word loses its dual "ن" or its tanween directly before the counted noun. */
export const CONSTRUCT_FORMS = [
  [/(مائتا|ألفا|مليونا)ن$/, '$1'],
  [/(ألف|مليون)ًا$/, '$1'],
];

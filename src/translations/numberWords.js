/**
 * The forms of a counted noun. The singular follows hundreds and thousands, the plural follows 3 to
 * 10, and the accusative follows 11 to 99.
 */
const createNoun = (isFeminine, [singular, dual, plural, accusative]) => {
  const one = `${singular} ${isFeminine ? 'واحدة' : 'واحد'}`;
  return {one, singular, dual, plural, accusative, isFeminine};
};

export const createMasculineNoun = (...forms) => createNoun(false, forms);

export const createFeminineNoun = (...forms) => createNoun(true, forms);

export const SCALES = [
  {
    value: 1_000_000,
    noun: {...createMasculineNoun('مليون', 'مليونان', 'ملايين', 'مليونًا'), one: 'مليون'},
  },
  {value: 1_000, noun: {...createMasculineNoun('ألف', 'ألفان', 'آلاف', 'ألفًا'), one: 'ألف'}},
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

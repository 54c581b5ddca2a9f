import {toCardinal} from 'n2words/ar-SA';

import {getCurrency} from '~translations/currencies';
import {CARDINAL_SPELLINGS, CONSTRUCT_FORMS, NUMBER_WORDS, SCALES} from '~translations/numberWords';

import {splitAmount} from './money';

const joinParts = parts => parts.filter(Boolean).join(` ${NUMBER_WORDS.and}`);

const replaceWords = (words, replacements) =>
  replacements.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), words);

/**
 * n2words spells only the groups below 1,000 here, because it inflects the scale words wrongly
 * (103,000 and 200,000, for example). A scale word is a counted noun like any other.
 */
const spellNumber = (number, isFeminine) => {
  const scale = SCALES.find(({value}) => number >= value);
  if (!scale) {
    const gender = isFeminine ? 'feminine' : 'masculine';
    return replaceWords(toCardinal(number, {gender}), CARDINAL_SPELLINGS);
  }
  const remainder = number % scale.value;
  return joinParts([
    spellCountedNoun(Math.floor(number / scale.value), scale.noun),
    remainder > 0 && spellNumber(remainder, isFeminine),
  ]);
};

/** The last two digits of `count` select the form of the noun. */
const spellCountedNoun = (count, noun) => {
  const lastDigits = count % 100;
  if (count === 1 || count === 2) {
    return count === 1 ? noun.one : noun.dual;
  }
  if (lastDigits === 1 || lastDigits === 2) {
    return joinParts([
      spellCountedNoun(count - lastDigits, noun),
      spellCountedNoun(lastDigits, noun),
    ]);
  }
  const words = spellNumber(count, noun.isFeminine);
  if (lastDigits === 0) {
    return `${replaceWords(words, CONSTRUCT_FORMS)} ${noun.singular}`;
  }
  return `${words} ${lastDigits <= 10 ? noun.plural : noun.accusative}`;
};

/** Spells `amount`, in hundredths, with the nouns of its currency. */
export const spellAmount = (amount, currency) => {
  const {unit, subunit, subunitsPerUnit} = getCurrency(currency);
  const {units, hundredths} = splitAmount(amount);
  const subunits = (hundredths * subunitsPerUnit) / 100;
  return joinParts([
    (units > 0 || subunits === 0) && spellCountedNoun(units, unit),
    subunits > 0 && spellCountedNoun(subunits, subunit),
  ]);
};

/** Spells `amount` as it is written on a cheque or a receipt. */
export const formatAmountInWords = (amount, currency) =>
  NUMBER_WORDS.enclose(spellAmount(amount, currency));

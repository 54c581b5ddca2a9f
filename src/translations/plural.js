/** Arabic plural categories, as in CLDR. Hermes has no Intl.PluralRules. */
const getPluralCategory = count => {
  if (count <= 2) {
    return ['zero', 'one', 'two'][count];
  }
  const lastDigits = count % 100;
  if (lastDigits >= 3) {
    return lastDigits <= 10 ? 'few' : 'many';
  }
  return 'other';
};

/** The zero, one and two forms stand alone; the other forms follow the number. */
export const createCountFormatter = forms => count => {
  const form = forms[getPluralCategory(count)];
  return count <= 2 ? form : `${count} ${form}`;
};

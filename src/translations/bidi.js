// Unicode direction marks, added at display time and never stored.
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const ARABIC_START = /^[\u0621-\u064a]/;
const ISOLATED_START = /^[\u2067\u2068]/;
const ARABIC_ONLY = /^[\u0621-\u065f ،]*$/;

/** Keeps a signed amount, a percentage or a phone number in left-to-right order. */
export const isolateNumber = text => `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}`;

/** Stops the user's text, which may be Latin, from reordering the text around it. */
export const isolateText = text => {
  if (ARABIC_ONLY.test(text)) {
    return text;
  }
  // A list of isolated parts has no strong character of its own, and would run left to right.
  const isolate = ISOLATED_START.test(text) ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE;
  return `${isolate}${text}${POP_ISOLATE}`;
};

/** Android takes a paragraph's direction from its first strong character. */
export const forceRightToLeft = text =>
  ARABIC_START.test(text) ? text : `${RIGHT_TO_LEFT_MARK}${text}`;

export const quoteText = text => `«${isolateText(text)}»`;

// Control characters, direction marks and U+FFFD, which pasted text can contain.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffd]/g;
const LINE_BREAKS = /\r\n|[\v\f\r\u2028\u2029]/g;
// Anything but white space, marks, format characters, fillers, tatweel and the blank Braille cell.
const VISIBLE_CHARACTER = /[^\s\p{M}\p{Cc}\p{Default_Ignorable_Code_Point}\u0640\u2800]/u;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;

/** Converts Arabic-Indic and Persian digits, whose code points both end in the digit's value. */
const normalizeDigits = text =>
  text.replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));

const normalizeWidth = text =>
  text.replace(FULL_WIDTH_CHARACTERS, character => character.normalize('NFKC'));

export const cleanText = text =>
  text.replace(INVISIBLE_CHARACTERS, '').replace(LINE_BREAKS, '\n').trim();

export const hasVisibleCharacter = text => VISIBLE_CHARACTER.test(text);

export const cleanLine = text => cleanText(text).replace(/\s+/g, ' ');

export const cleanNumericText = text => normalizeDigits(normalizeWidth(cleanLine(text)));

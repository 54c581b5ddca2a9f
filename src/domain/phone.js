import {cleanNumericText} from './text';

// The national prefix 0, which an international call leaves out: in brackets after any country
// code, or directly after that of Egypt, North Africa, Sudan or the Middle East.
const BRACKETED_PREFIX = /^(\(?(?:\+|00)[\d\s)-]+)\(\s*0\s*\)/;
const UNBRACKETED_PREFIX = /^((?:\+|00)(?:20|21\d|249|9[67]\d))0/;

/** The digits and the leading plus that reach `phone`, however it was written. */
export const formatDialNumber = phone =>
  cleanNumericText(phone)
    .replace(BRACKETED_PREFIX, '$1')
    .replace(/[^\d+]/g, '')
    .replace(UNBRACKETED_PREFIX, '$1');

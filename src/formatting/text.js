import {isolateText} from '~translations/bidi';

/** Joins the non-empty parts with Arabic commas. */
export const formatList = (...parts) => parts.filter(Boolean).map(isolateText).join('، ');

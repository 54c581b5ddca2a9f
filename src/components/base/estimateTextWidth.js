// Upper bounds of the font's glyph widths, in ems. All its digits have one width.
const GLYPH_WIDTHS = [
  [/\d/, 0.6],
  [/[ ,.]/, 0.31],
  [/[-اأإدرو]/, 0.48],
  [/[سشصض]/, 1.22],
];
const DEFAULT_GLYPH_WIDTH = 0.86;
// Android rounds a font size up to a whole pixel.
const ROUNDING_MARGIN = 1.03;

const getGlyphWidth = character =>
  GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;

/** The width of a formatted amount or a currency symbol, known before any layout pass. */
export const estimateTextWidth = (text, fontSize) =>
  [...text].reduce((width, character) => width + getGlyphWidth(character), 0) *
  fontSize *
  ROUNDING_MARGIN;

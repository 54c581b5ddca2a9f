// Upper bounds of the font's glyph widths, in ems. All its digits have one width.
const GLYPH_WIDTHS = new Map(
  [
    ['0123456789', 0.6],
    [' ,.', 0.31],
    ['-اأإدرو', 0.48],
    ['سشصض', 1.22],
  ].flatMap(([characters, width]) => characters.split('').map(character => [character, width])),
);
const DEFAULT_GLYPH_WIDTH = 0.86;
// Android rounds a font size up to a whole pixel.
const ROUNDING_MARGIN = 1.03;

const getGlyphWidth = character => GLYPH_WIDTHS.get(character) ?? DEFAULT_GLYPH_WIDTH;

/** The width of a formatted amount or a currency symbol, known before any layout pass. */
export const estimateTextWidth = (text, fontSize) =>
  text.split('').reduce((width, character) => width + getGlyphWidth(character), 0) *
  fontSize *
  ROUNDING_MARGIN;

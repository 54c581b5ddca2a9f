import {getNumericText, isBlankCell} from './cells';

const PERCENT_SIGN_PATTERN = /^[%٪] ?| ?[%٪]$/;
const NUMBER_PATTERN = /^\d*\.?\d+$/;

const parseCell = cell => {
  const text = getNumericText(cell).replace(/[,٫]/, '.');
  const digits = text.replace(PERCENT_SIGN_PATTERN, '');
  return {number: NUMBER_PATTERN.test(digits) ? Number(digits) : NaN, hasSign: digits !== text};
};

const isFraction = number => number > 0 && number < 1;

/** Reads a whole percentage. Without a percent sign, `columnCells` decide whether 1 is 1% or 100%. */
export const createProgressReader = columnCells => {
  const unsignedNumbers = columnCells
    .map(parseCell)
    .filter(({hasSign}) => !hasSign)
    .map(({number}) => number);
  const hasFractions = unsignedNumbers.some(isFraction);
  const hasPercentages = unsignedNumbers.some(number => number > 1);

  return cell => {
    if (isBlankCell(cell)) {
      return {value: 0};
    }
    const {number, hasSign} = parseCell(cell);
    if (Number.isNaN(number) || number > 100) {
      return {errorCode: 'invalid_progress'};
    }
    if (hasSign || number === 0 || number > 1) {
      return {value: Math.round(number)};
    }
    if (hasFractions === hasPercentages) {
      return {errorCode: 'ambiguous_progress'};
    }
    return {value: hasFractions ? Math.round(number * 100) : number};
  };
};

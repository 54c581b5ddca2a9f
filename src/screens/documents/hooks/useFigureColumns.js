import {useMemo} from 'react';
import {PixelRatio, useWindowDimensions} from 'react-native';

import {estimateTextWidth} from '~components/base/estimateTextWidth';
import {formatAmount} from '~domain/money';
import {SPACING} from '~theme/metrics';
import {MAX_FONT_SCALE} from '~theme/typography';

const FONT_SIZE = 14;
const MIN_DIGITS = '00,000';
const MAX_WINDOW_SHARE = 0.42;

const findLongestAmount = lines =>
  lines
    .flatMap(line => [line.debit + line.credit, Math.abs(line.balance)])
    .map(formatAmount)
    .reduce((longest, digits) => (digits.length > longest.length ? digits : longest), MIN_DIGITS);

/**
 * The styles of the change and balance columns, wide enough for each of `lines`. Where two such
 * columns would exceed `MAX_WINDOW_SHARE`, the balance goes under the change.
 */
export const useFigureColumns = lines => {
  const windowWidth = useWindowDimensions().width;
  return useMemo(() => {
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
    const width = estimateTextWidth(`+${findLongestAmount(lines)}`, FONT_SIZE * fontScale);
    const isStacked = 2 * width > windowWidth * MAX_WINDOW_SHARE;
    return {
      container: isStacked ? undefined : {flexDirection: 'row', gap: SPACING.xs},
      heading: {width},
      figure: {width, fontSize: FONT_SIZE},
    };
  }, [lines, windowWidth]);
};

import {PixelRatio} from 'react-native';

import {formatPercent} from '~formatting/numbers';

import {ProgressBar} from '../base/ProgressBar';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

const LABEL_WIDTH = 48;
const PERCENT_WIDTH = 40;

/** The texts have minimum widths, so that stacked bars line up. `children` replace the bar. */
export const ProgressLine = ({label, percent, color, children}) => {
  const fontScale = PixelRatio.getFontScale();
  return (
    <Row accessible={!children}>
      <Text variant="caption" color="textSecondary" style={{minWidth: LABEL_WIDTH * fontScale}}>
        {label}
      </Text>
      {children ?? <ProgressBar percent={percent} color={color} />}
      <Text
        variant="caption"
        weight="bold"
        align="end"
        style={{minWidth: PERCENT_WIDTH * fontScale}}>
        {formatPercent(percent)}
      </Text>
    </Row>
  );
};

import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '~contexts/theme';

const BRICKS = [
  {x: 24, y: 6, width: 22, color: 'accent'},
  {x: 11, y: 19, width: 22, color: 'onHeader'},
  {x: 36, y: 19, width: 10, color: 'onHeader'},
  {x: 2, y: 32, width: 19, color: 'onHeader'},
  {x: 24, y: 32, width: 22, color: 'onHeader'},
];

export const Logo = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {BRICKS.map(({color, ...brick}, index) => (
        <Rect key={index} {...brick} height={10} rx={2.5} fill={colors[color]} />
      ))}
    </Svg>
  );
};

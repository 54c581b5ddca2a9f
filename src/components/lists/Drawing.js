import Svg, {Circle, G, Path} from 'react-native-svg';

import {useTheme} from '~contexts/theme';

const GROUND = {d: 'M14 116h172'};

// Each drawing is a list of paths in a 200 × 134 box, painted in order.
const DRAWINGS = {
  building: [
    {d: 'M92 116V38h58v78', fill: 'surface'},
    {d: 'M86 38h70M104 52h12v14h-12zM126 52h12v14h-12z'},
    {d: 'M111 116V94a10 10 0 0 1 20 0v22z', fill: 'accent'},
    {d: 'M46 116V70h46', isDashed: true},
    {d: 'M46 54v8m0-4h38m0-4v8M164 38h8m-4 0v78', isThin: true},
    GROUND,
  ],
  clients: [
    {d: 'M116 116v-12a20 20 0 0 1 40 0v12M136 52a12 12 0 1 0 .1 0', isDashed: true},
    {d: 'M52 116v-14a28 26 0 0 1 56 0v14', fill: 'surface'},
    {d: 'M80 36a16 16 0 1 0 .1 0', fill: 'surface'},
    {d: 'M80 77l-5 22 5 7 5-7z', fill: 'accent'},
    GROUND,
  ],
  receipt: [
    {d: 'M66 116V26l8 6 9-6 8 6 9-6 8 6 9-6 9 6v84', fill: 'surface'},
    {d: 'M78 52h36M78 66h24'},
    {d: 'M78 84h36M78 98h22', isDashed: true},
    {d: 'M134 82a17 17 0 1 0 .1 0', fill: 'accent'},
    {d: 'M46 26h8m-4 0v90', isThin: true},
    GROUND,
  ],
  search: [
    {d: 'M50 116V34h84v82', fill: 'surface'},
    {d: 'M50 72h34V34M84 92v24', isDashed: true},
    {d: 'M126 46a23 23 0 1 0 .1 0', fill: 'surface'},
    {d: 'M139 90l7-6 20 22-8 7z', fill: 'accent'},
    GROUND,
  ],
  wall: [
    {d: 'M44 116V96h112v20M81 96v20M119 96v20', fill: 'surface'},
    {d: 'M62 96V76h94v20zM100 76v20M138 76v20', fill: 'surface'},
    {d: 'M81 76V56h37v20', isDashed: true},
    {d: 'M118 56h38v20h-38z', fill: 'accent'},
    {d: 'M118 40v8m0-4h38m0-4v8', isThin: true},
    GROUND,
  ],
};

export const Drawing = ({name}) => {
  const {colors} = useTheme();
  return (
    <Svg width={200} height={134} viewBox="0 0 200 134">
      <Circle cx={100} cy={70} r={62} fill={colors.surfaceMuted} />
      <G stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[name].map(({d, fill, isDashed, isThin}) => (
          <Path
            key={d}
            d={d}
            fill={fill ? colors[fill] : 'none'}
            strokeWidth={isThin ? 1.2 : 2}
            strokeDasharray={isDashed ? [4, 5] : undefined}
          />
        ))}
      </G>
    </Svg>
  );
};

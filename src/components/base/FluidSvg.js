import {useWindowDimensions} from 'react-native';
import Svg from 'react-native-svg';

/** Fills its parent's width. Android caches percent-sized shapes, so a resize mounts it again. */
export const FluidSvg = props => {
  const {width} = useWindowDimensions();

  return <Svg key={width} width="100%" {...props} />;
};

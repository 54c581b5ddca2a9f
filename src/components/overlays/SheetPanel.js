import {useRef} from 'react';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '~contexts/theme';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, RADII} from '~theme/metrics';

const SLIDE_DISTANCE = 720;
const DISMISS_DRAG_DISTANCE = 32;

/** Slides up when it mounts and down when it closes. A drag on its handle calls `onDismiss`. */
export const SheetPanel = ({isOpen, onDismiss, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useVisibilityAnimation(DURATIONS_MS.slide, isOpen);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0]});
  const dragStartRef = useRef(0);

  return (
    <Animated.View
      role="dialog"
      style={[styles.panel, {paddingBottom: insets.bottom, transform: [{translateY}]}]}>
      <View
        style={styles.handleArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({nativeEvent}) => {
          dragStartRef.current = nativeEvent.pageY;
        }}
        onResponderRelease={({nativeEvent}) =>
          nativeEvent.pageY - dragStartRef.current > DISMISS_DRAG_DISTANCE && onDismiss()
        }>
        <View style={styles.handle} />
      </View>
      {children}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {alignItems: 'center', justifyContent: 'center', height: 28},
  handle: {width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.inputBorder},
}));

import {useRef} from 'react';
import {View} from 'react-native';

import {ProgressBar} from '~components/base/ProgressBar';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles} from '~contexts/theme';
import {PROGRESS_STEP, snapProgress, stepProgress} from '~domain/progress';
import {formatPercent} from '~formatting/numbers';
import {HEIGHTS, RADII} from '~theme/metrics';
import {ar} from '~translations/ar';

const DRAG_THRESHOLD = 6;
const THUMB_SIZE = 18;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * A progress bar that fills from the right and follows a sideways drag; a vertical one scrolls.
 * `onSlide(progress)` reports the drag, with null if it is interrupted, and `onChange(progress)` its
 * end. A tap calls `onPress` if there is one, and otherwise chooses the value at the touch point.
 */
export const ProgressSlider = ({progress, color = 'primary', onSlide, onChange, onPress}) => {
  const styles = useStyles();
  const widthRef = useRef(1);
  const startRef = useRef(null);

  const readProgress = ({nativeEvent: {pageX}}) =>
    snapProgress(100 * (1 - (pageX - startRef.current.trackX) / widthRef.current));

  const recordStart = ({nativeEvent: {pageX, pageY, locationX}}) => {
    startRef.current = {pageX, pageY, trackX: pageX - locationX};
    return false;
  };

  const isSidewaysDrag = ({nativeEvent: {pageX, pageY}}) =>
    startRef.current !== null &&
    Math.abs(pageX - startRef.current.pageX) >
      Math.max(DRAG_THRESHOLD, 2 * Math.abs(pageY - startRef.current.pageY));

  const startDrag = () => {
    startRef.current.isDrag = true;
    // Keeps the native scroll view from taking the drag.
    return true;
  };

  const handlePress = event => {
    // A screen reader's activation has no touch, and a mouse ends a drag with a click.
    const touchStart = event.nativeEvent.pageX ? startRef.current : null;
    if (touchStart?.isDrag) {
      return;
    }
    if (onPress) {
      onPress();
    } else if (touchStart) {
      onChange(readProgress(event));
    }
  };

  return (
    <View
      testID="progress-track"
      style={styles.track}
      onLayout={({nativeEvent}) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={isSidewaysDrag}
      onResponderGrant={startDrag}
      onResponderTerminationRequest={() => false}
      onResponderMove={event => onSlide(readProgress(event))}
      onResponderRelease={event => onChange(readProgress(event))}
      onResponderTerminate={() => onSlide(null)}>
      <Touchable
        role="slider"
        label={ar.projects.progressSlider}
        aria-valuetext={formatPercent(progress)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.target}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onChange(
            stepProgress(progress, actionName === 'increment' ? PROGRESS_STEP : -PROGRESS_STEP),
          )
        }
        onPress={handlePress}>
        <View style={styles.bar}>
          <ProgressBar percent={progress} color={color} />
          <View
            style={[
              styles.thumb,
              {start: `${progress}%`, marginStart: (-THUMB_SIZE * progress) / 100},
            ]}
          />
        </View>
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {flex: 1},
  target: {height: HEIGHTS.touchTarget, justifyContent: 'center'},
  // `locationX` is relative to the touched view, which must therefore be the whole track.
  bar: {flexDirection: 'row', alignItems: 'center', height: THUMB_SIZE, pointerEvents: 'none'},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));

import {createElement, useCallback, useMemo, useRef} from 'react';
import {Animated, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDiscardPrompt} from '~hooks/forms/useDiscardPrompt';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {createThemedStyles} from '~providers/ThemeProvider';
import {DURATIONS_MS, RADII, SPACING} from '~theme/metrics';

import {OverlayFrame} from './OverlayFrame';

const SLIDE_DISTANCE = 720;
const DISMISS_DRAG_DISTANCE = 32;

/** `Content` calls `onDirtyChange(true)` to make a dismissal ask first. */
export const Sheet = ({overlay, Content, contentProps}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardPrompt();
  const progress = useVisibilityAnimation(DURATIONS_MS.slide, overlay.isOpen, overlay.remove);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0]});
  const isDirtyRef = useRef(false);
  const dragStartRef = useRef(0);

  const closeOverlay = overlay.close;
  const close = useCallback(
    result => {
      Keyboard.dismiss();
      closeOverlay(result);
    },
    [closeOverlay],
  );

  // Memoized, because a sheet renders again whenever any overlay opens or closes.
  const content = useMemo(() => {
    const setIsDirty = isDirty => {
      isDirtyRef.current = isDirty;
    };
    return createElement(Content, {...contentProps, close, onDirtyChange: setIsDirty});
  }, [Content, close, contentProps]);

  const dismiss = async () => {
    if (!isDirtyRef.current || (await confirmDiscard())) {
      close();
    }
  };

  return (
    <OverlayFrame
      overlay={overlay}
      progress={progress}
      style={[styles.frame, {paddingTop: insets.top + SPACING.xxl}]}
      onDismiss={dismiss}>
      <Animated.View
        role="dialog"
        style={[styles.sheet, {paddingBottom: insets.bottom, transform: [{translateY}]}]}>
        <View
          style={styles.handleArea}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({nativeEvent}) => {
            dragStartRef.current = nativeEvent.pageY;
          }}
          onResponderRelease={({nativeEvent}) =>
            nativeEvent.pageY - dragStartRef.current > DISMISS_DRAG_DISTANCE && dismiss()
          }>
          <View style={styles.handle} />
        </View>
        {content}
      </Animated.View>
    </OverlayFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {justifyContent: 'flex-end', overflow: 'hidden'},
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {alignItems: 'center', justifyContent: 'center', height: 28},
  handle: {width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.inputBorder},
}));

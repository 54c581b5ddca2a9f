import {createElement, useCallback, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDiscardPrompt} from '~hooks/forms/useDiscardPrompt';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, SPACING} from '~theme/metrics';

import {OverlayFrame} from './OverlayFrame';
import {SheetPanel} from './SheetPanel';

/** `Content` calls `onDirtyChange(true)` to make a dismissal ask first. */
export const Sheet = ({overlay, Content, contentProps}) => {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardPrompt();
  const progress = useVisibilityAnimation(
    DURATIONS_MS.slide,
    overlay.isOpen,
    overlay.removeOverlay,
  );
  const isDirtyRef = useRef(false);

  const {closeOverlay} = overlay;
  const closeSheet = useCallback(
    result => {
      Keyboard.dismiss();
      closeOverlay(result);
    },
    [closeOverlay],
  );

  // Memoized, because a sheet renders again whenever any overlay opens or closes.
  const content = useMemo(() => {
    const onDirtyChange = isDirty => {
      isDirtyRef.current = isDirty;
    };
    return createElement(Content, {...contentProps, onClose: closeSheet, onDirtyChange});
  }, [Content, closeSheet, contentProps]);

  const dismissSheet = async () => {
    if (!isDirtyRef.current || (await confirmDiscard())) {
      closeSheet();
    }
  };

  return (
    <OverlayFrame
      overlay={overlay}
      progress={progress}
      style={[styles.frame, {paddingTop: insets.top + SPACING.xxl}]}
      onDismiss={dismissSheet}>
      <SheetPanel isOpen={overlay.isOpen} onDismiss={dismissSheet}>
        {content}
      </SheetPanel>
    </OverlayFrame>
  );
};

const styles = StyleSheet.create({
  frame: {justifyContent: 'flex-end', overflow: 'hidden'},
});

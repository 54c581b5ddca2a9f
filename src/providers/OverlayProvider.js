import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Dialog} from '~components/overlays/Dialog';
import {ProgressOverlay} from '~components/overlays/ProgressOverlay';
import {Sheet} from '~components/overlays/Sheet';
import {OverlayContext} from '~contexts/app';

/**
 * @typedef {object} Overlay The `overlay` prop of a Dialog, a Sheet or a ProgressOverlay.
 * @property {boolean} isOpen False during its exit animation.
 * @property {boolean} isOnTop Only the top overlay handles the back button and screen readers.
 * @property {(result: *) => void} closeOverlay Resolves the caller's promise and clears `isOpen`.
 * @property {() => void} removeOverlay Unmounts it, after its exit animation.
 */

const createOverlayActions = setOverlays => {
  let lastId = 0;

  const openOverlay = (Component, props) => {
    Keyboard.dismiss();
    const id = ++lastId;
    return new Promise(resolve => {
      const closeOverlay = result => {
        setOverlays(all => all.map(item => (item.id === id ? {...item, isOpen: false} : item)));
        resolve(result);
      };
      const removeOverlay = () => setOverlays(all => all.filter(item => item.id !== id));
      setOverlays(all => [
        ...all,
        {id, Component, props, isOpen: true, closeOverlay, removeOverlay},
      ]);
    });
  };

  return {
    /** Resolves true when the user confirms. Dialogs show one at a time, in order. */
    showDialog: props => openOverlay(Dialog, props),
    /**
     * Renders `Content` with `props`, `onClose` and `onDirtyChange`. Resolves the value passed to
     * `onClose`, or undefined when the user dismisses the sheet.
     */
    showSheet: (Content, props) => openOverlay(Sheet, {Content, contentProps: props}),
    /** Blocks input, starts `task` once the message is on screen, and resolves its result. */
    runWithProgress: (message, task) => openOverlay(ProgressOverlay, {message, task}),
  };
};

/** Overlays render in the tree, not in a native window, so that the lock screen covers them. */
export const OverlayProvider = ({children}) => {
  const [overlays, setOverlays] = useState([]);
  const [actions] = useState(() => createOverlayActions(setOverlays));

  const isOpenDialog = overlay => overlay.isOpen && overlay.Component === Dialog;
  const currentDialog = overlays.find(isOpenDialog);
  const visibleOverlays = overlays.filter(item => !isOpenDialog(item) || item === currentDialog);
  const topOverlay = visibleOverlays.filter(overlay => overlay.isOpen).at(-1);

  return (
    <OverlayContext value={actions}>
      <View style={styles.content} collapsable={false} aria-hidden={Boolean(topOverlay)}>
        {children}
      </View>
      {visibleOverlays.map(({id, Component, props, ...overlay}) => (
        <Component key={id} {...props} overlay={{...overlay, isOnTop: id === topOverlay?.id}} />
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

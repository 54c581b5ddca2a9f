import {useOverlays} from '~contexts/app';
import {ar} from '~translations/ar';

/** Returns a function that resolves true when the user agrees to lose unsaved input. */
export const useDiscardPrompt = () => {
  const {showDialog} = useOverlays();
  return () =>
    showDialog({
      variant: 'discard',
      title: ar.forms.discardTitle,
      message: ar.forms.discardMessage,
      confirmLabel: ar.forms.discard,
      cancelLabel: ar.forms.keepEditing,
    });
};

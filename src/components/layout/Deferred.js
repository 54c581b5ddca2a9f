import {useDeferredValue} from 'react';

/** Mounts its children in a later, interruptible render, so that a transition starts at once. */
export const Deferred = ({children}) => (useDeferredValue(true, false) ? children : null);

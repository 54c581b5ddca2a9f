import {startTransition, useEffect, useState} from 'react';

/** Mounts its children in a later, interruptible render, so that a screen appears at once. */
export const Deferred = ({children}) => {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
};

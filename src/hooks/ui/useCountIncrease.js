import {useState} from 'react';

/** Calls `onIncrease` during the render in which `count` grows. It may set only the caller's state. */
export const useCountIncrease = (count, onIncrease) => {
  const [previousCount, setPreviousCount] = useState(count);
  if (count !== previousCount) {
    setPreviousCount(count);
    if (count > previousCount) {
      onIncrease();
    }
  }
};

import {useState} from 'react';

/** Keeps a deleted record on screen during its screen's closing transition. */
export const useLastDefined = value => {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
};

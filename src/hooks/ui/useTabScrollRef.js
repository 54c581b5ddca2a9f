import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';

/** A ref for a tab's list, which scrolls to the top when the user taps the tab again. */
export const useTabScrollRef = () => {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return scrollRef;
};

import {useState} from 'react';

import {useCountIncrease} from '~hooks/ui/useCountIncrease';

/** The selected tab, which moves to the one that has just gained a record. */
export const useEntryTab = (initialTab, {payments, expenses, adjustments, instalments}) => {
  const [tab, setTab] = useState(initialTab);
  useCountIncrease(adjustments.length + instalments.length, () => setTab('contract'));
  useCountIncrease(expenses.length, () => setTab('expenses'));
  useCountIncrease(payments.length, () => setTab('payments'));
  return [tab, setTab];
};

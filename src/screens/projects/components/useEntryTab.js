import {useState} from 'react';

/** The selected tab, which moves to the list that has just gained an entry. */
export const useEntryTab = (initialTab, paymentCount, expenseCount) => {
  const [tab, setTab] = useState(initialTab);
  const [seen, setSeen] = useState({paymentCount, expenseCount});

  if (paymentCount !== seen.paymentCount || expenseCount !== seen.expenseCount) {
    setSeen({paymentCount, expenseCount});
    if (paymentCount > seen.paymentCount) {
      setTab('payments');
    } else if (expenseCount > seen.expenseCount) {
      setTab('expenses');
    }
  }
  return [tab, setTab];
};

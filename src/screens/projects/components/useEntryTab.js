import {useState} from 'react';

/** The selected tab, which moves to the list that has just gained an entry. */
export const useEntryTab = (initialTab, paymentCount, expenseCount) => {
  const [tab, setTab] = useState(initialTab);
  const [previousCounts, setPreviousCounts] = useState({paymentCount, expenseCount});

  if (
    paymentCount !== previousCounts.paymentCount ||
    expenseCount !== previousCounts.expenseCount
  ) {
    setPreviousCounts({paymentCount, expenseCount});
    if (paymentCount > previousCounts.paymentCount) {
      setTab('payments');
    } else if (expenseCount > previousCounts.expenseCount) {
      setTab('expenses');
    }
  }
  return [tab, setTab];
};

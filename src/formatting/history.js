import {isOfficeExpense} from '~domain/account';
import {ar} from '~translations/ar';

import {formatPaymentTitle, formatReceiptReference} from './payments';

/** What a search finds a payment by, besides its project, its client and its amount. */
export const listPaymentTexts = payment => [
  formatPaymentTitle(payment),
  formatReceiptReference(payment),
  payment.note,
];

/** What a search finds an expense by, besides its project, its client and its amount. */
export const listExpenseTexts = (expense, category) => [
  category.name,
  expense.description,
  expense.payee,
  isOfficeExpense(expense) && ar.officeExpenses,
];

import {calculateVatShare} from '../vat';
import {updateSettings} from './settings';

/** The payments of `projectIds` that gain a share at `rate`. One that holds VAT keeps it. */
export const listPaymentsGainingVat = (payments, projectIds, rate) => {
  const chosenIds = new Set(projectIds);
  return payments.filter(
    ({projectId, amount, vatAmount}) =>
      chosenIds.has(projectId) && !vatAmount && calculateVatShare(amount, rate) > 0,
  );
};

/** No amount changes: contracts and payments are taken to include the VAT already. */
const applyVatToProjects = (ledger, projectIds, vatRate, now) => {
  const chosenIds = new Set(projectIds);
  const changedPayments = new Set(listPaymentsGainingVat(ledger.payments, projectIds, vatRate));
  return {
    ...ledger,
    projects: ledger.projects.map(project =>
      chosenIds.has(project.id) ? {...project, vatRate, updatedAt: now} : project,
    ),
    payments: ledger.payments.map(payment =>
      changedPayments.has(payment)
        ? {...payment, vatAmount: calculateVatShare(payment.amount, vatRate)}
        : payment,
    ),
  };
};

/** Turning VAT off, or changing its rate, changes no record outside `projectIds`. */
export const saveVatSettings = (ledger, {isEnabled, vatRate, vatNumber, projectIds}, {now}) =>
  isEnabled
    ? updateSettings(applyVatToProjects(ledger, projectIds, vatRate, now), {vatRate, vatNumber})
    : updateSettings(ledger, {vatRate: 0});

import {createLedgerBuilder} from './ledgerBuilder';
import {createRandom} from './random';
import {addSampleAccounts} from './sampleAccounts';
import {
  CLIENTS,
  EXPENSE_CATEGORIES,
  OFFICE_SETTINGS,
  PAYMENT_NOTES,
  PROJECTS,
} from './sampleOffice';

const EXPENSES_PER_PROJECT = 5;

/** A year in a Riyadh office, dated relative to `today`. One project is over-collected. */
export const createSampleLedger = today => {
  const {getInteger, pickItem, createId} = createRandom(2027);
  const builder = createLedgerBuilder({today, createId, settings: OFFICE_SETTINGS});
  const categories = EXPENSE_CATEGORIES.map(category => ({
    ...category,
    categoryId: builder.addCategory(category.name),
  }));
  builder.addCategory('ضيافة');
  const clientIds = Object.fromEntries(
    Object.entries(CLIENTS).map(([key, client]) => [key, builder.addClient(client)]),
  );
  let chequeNumber = 5520;

  PROJECTS.forEach(([client, name, district, status, progress, contractValue, payments]) => {
    const firstDaysAgo = payments[0][0];
    const lastDaysAgo = payments.at(-1)[0];
    const projectId = builder.addProject({
      clientId: clientIds[client],
      name,
      location: `الرياض، حي ${district}`,
      status,
      progress,
      contractValue,
      daysAgo: firstDaysAgo,
      notes: status === 'paused' ? 'متوقف بطلب العميل إلى حين إفراغ الصك.' : null,
    });
    payments.forEach(([daysAgo, amount, method], index) =>
      builder.addPayment({
        projectId,
        daysAgo,
        amount,
        method,
        chequeNumber: method === 'cheque' ? String(++chequeNumber) : null,
        note: PAYMENT_NOTES[index],
      }),
    );
    for (let index = 0; index < EXPENSES_PER_PROJECT; index++) {
      const {categoryId, descriptions, min, max} =
        index % 2 === 1 ? pickItem(categories.slice(0, 2)) : pickItem(categories);
      builder.addExpense({
        projectId,
        categoryId,
        daysAgo:
          lastDaysAgo +
          Math.floor(((firstDaysAgo - lastDaysAgo + 20) * index) / EXPENSES_PER_PROJECT),
        amount: min + getInteger((max - min) / 50) * 50,
        description: pickItem(descriptions),
      });
    }
  });

  addSampleAccounts(builder, clientIds);

  Object.assign(builder.ledger.settings, {
    lastExportAt: builder.getTimestamp(12),
    firstUnexportedChangeAt: builder.getTimestamp(7),
  });
  return builder.ledger;
};

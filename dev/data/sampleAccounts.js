import {DESIGN_STAGES} from './sampleOffice';

const SUPERVISION_FEE = 5750;
const SUPERVISION_MONTH_COUNT = 12;

const addStagedContract = (builder, projectId) => {
  const daysAgoByStage = [130, 57];
  DESIGN_STAGES.forEach(([name, percent], index) =>
    builder.addInstalment({
      projectId,
      name,
      amount: 5400 * percent,
      daysAgo: daysAgoByStage[index],
    }),
  );
  [1, -58].forEach((daysAgo, index) =>
    builder.addPendingCheque({projectId, daysAgo, amount: 23_000, chequeNumber: `00441${index}`}),
  );
};

const addSupervisionContract = (builder, clientId) => {
  const projectId = builder.addProject({
    clientId,
    name: 'إشراف عمارة القيروان',
    location: 'الرياض، حي القيروان',
    status: 'active',
    progress: 30,
    contractValue: SUPERVISION_FEE * SUPERVISION_MONTH_COUNT,
    daysAgo: 100,
  });
  const entry = {projectId, amount: SUPERVISION_FEE};
  for (let index = 0; index < SUPERVISION_MONTH_COUNT; index++) {
    builder.addInstalment({...entry, name: `الشهر ${index + 1}`, daysAgo: 100 - index * 30});
  }
  builder.addPayment({...entry, daysAgo: 96, method: 'cash'});
  builder.addPayment({
    ...entry,
    daysAgo: 66,
    method: 'cheque',
    chequeNumber: '007310',
    chequeStatus: 'bounced',
  });
  builder.addPendingCheque({...entry, daysAgo: -35, chequeNumber: '007330'});
};

const addCancelledContract = (builder, clientId) => {
  const projectId = builder.addProject({
    clientId,
    name: 'شاليه الثمامة',
    location: 'الرياض، الثمامة',
    status: 'paused',
    progress: 20,
    contractValue: 46_000,
    daysAgo: 240,
  });
  DESIGN_STAGES.forEach(([name, percent], index) =>
    builder.addInstalment({
      projectId,
      name,
      amount: 460 * percent,
      daysAgo: index === 0 ? 240 : undefined,
    }),
  );
  builder.addPayment({projectId, daysAgo: 236, amount: 13_800, method: 'bank_transfer'});
  builder.addAdjustment({projectId, daysAgo: 42, type: 'cancellation', amount: 36_800});
  builder.addPayment({
    projectId,
    daysAgo: 39,
    type: 'refund',
    amount: 4600,
    method: 'bank_transfer',
  });
};

const addOfficeExpenses = builder => {
  const rent = {projectId: null, categoryId: builder.addCategory('إيجار'), payee: 'شركة المباني'};
  const salaries = {projectId: null, categoryId: builder.addCategory('رواتب')};
  for (let daysAgo = 344; daysAgo > 0; daysAgo -= 30) {
    builder.addExpense({...rent, daysAgo: daysAgo + 3, amount: 4500, description: 'إيجار المكتب'});
    builder.addExpense({...salaries, daysAgo, amount: 18_000, description: 'رواتب الشهر'});
  }
};

/** Adds an example of each optional record to the sample office. */
export const addSampleAccounts = (builder, clientIds) => {
  const findId = (collection, name) =>
    builder.ledger[collection].find(record => record.name === name).id;

  addStagedContract(builder, findId('projects', 'مجمع النخيل التجاري'));
  addSupervisionContract(builder, clientIds.sultan);
  addCancelledContract(builder, clientIds.noura);
  addOfficeExpenses(builder);

  const school = {projectId: findId('projects', 'مبنى المرحلة الابتدائية')};
  builder.addAdjustment({
    ...school,
    daysAgo: 52,
    type: 'addition',
    amount: 15_000,
    note: 'تصميم الصالة الرياضية',
  });
  builder.addExpense({
    ...school,
    categoryId: findId('expenseCategories', 'رسوم حكومية'),
    daysAgo: 32,
    amount: 6500,
    description: 'رسوم رخصة البناء',
    isRecharged: true,
  });

  const mosque = {projectId: findId('projects', 'مسجد حي العارض')};
  builder.addPayment({...mosque, daysAgo: 250, type: 'opening', amount: 4000, method: null});
  builder.addAdjustment({
    ...mosque,
    daysAgo: 150,
    type: 'discount',
    amount: 5000,
    note: 'مساهمة من المكتب',
  });
};

import {createLedgerBuilder} from './ledgerBuilder';
import {createRandom} from './random';

const MAX_UNITS = 999_999_999.99;

const fillToLength = (phrase, length) =>
  `${phrase} `
    .repeat(length)
    .slice(0, length - 1)
    .trim()
    .padEnd(length, 'ة');

/** The longest names, the largest amounts, Latin and markup text, and the emptiest records. */
export const createExtremeLedger = today => {
  const builder = createLedgerBuilder({
    today,
    createId: createRandom(7).createId,
    settings: {officeName: fillToLength('مكتب الأفق للاستشارات الهندسية والتخطيط العمراني', 100)},
  });
  const categoryId = builder.addCategory(fillToLength('رسوم واستشارات هندسية', 40));
  const longClientId = builder.addClient({
    name: fillToLength('شركة المشاريع المتحدة للتطوير العقاري', 80),
    phone: '+966 50 000 0000',
  });
  const latinClientId = builder.addClient({name: 'Al Noor Holding Co.'});
  const markupClientId = builder.addClient({name: '<b>&"'});
  builder.addClient({name: 'هند الزهراني'});

  const addProject = (daysAgo, fields) =>
    builder.addProject({daysAgo, location: '', status: 'active', progress: 100, ...fields});
  const largeProjectId = addProject(10, {
    clientId: longClientId,
    name: fillToLength('مشروع تطوير الواجهة البحرية والمرافق العامة', 100),
    location: fillToLength('الرياض، حي الملك عبدالله المالي', 150),
    contractValue: MAX_UNITS,
    notes: fillToLength('يراجع المالك المخططات كل أسبوعين.', 200),
  });
  const overpaidProjectId = addProject(20, {
    clientId: latinClientId,
    name: 'Al Noor Tower (B)',
    location: 'King Fahd Rd.',
    contractValue: 0,
  });
  const markupProjectId = addProject(400, {
    clientId: markupClientId,
    name: 'فيلا <i>الروضة</i>',
    contractValue: 480_000,
  });
  addProject(30, {clientId: latinClientId, name: 'مشروع بلا حركات', contractValue: 0, progress: 0});

  builder.addPayment({
    projectId: largeProjectId,
    daysAgo: 3,
    amount: 111_111_111.11,
    method: 'cheque',
    chequeNumber: '000123456789',
    note: fillToLength('دفعة المخططات التنفيذية', 120),
  });
  builder.addPayment({projectId: overpaidProjectId, daysAgo: 2, amount: MAX_UNITS, method: 'cash'});
  for (let week = 1; week <= 36; week++) {
    builder.addPayment({
      projectId: markupProjectId,
      daysAgo: week * 10,
      amount: 10_250.5,
      method: 'bank_transfer',
    });
  }
  builder.addExpense({
    projectId: largeProjectId,
    categoryId,
    daysAgo: 1,
    amount: MAX_UNITS,
    description: fillToLength('أتعاب الاستشاري الإنشائي', 300),
  });
  [40, undefined, -30].forEach(daysAgo =>
    builder.addInstalment({
      projectId: largeProjectId,
      name: fillToLength('اعتماد المخططات التنفيذية للمرحلة', 80),
      amount: 333_333_333.33,
      daysAgo,
    }),
  );
  builder.addAdjustment({
    projectId: largeProjectId,
    daysAgo: 5,
    type: 'discount',
    amount: 99_999_999.99,
    note: fillToLength('خصم متفق عليه مع المالك', 500),
  });
  builder.addPendingCheque({
    projectId: largeProjectId,
    daysAgo: -20,
    amount: 123_456_789.12,
    chequeNumber: '0'.repeat(29) + '1',
  });
  builder.addExpense({
    projectId: null,
    categoryId,
    daysAgo: 4,
    amount: MAX_UNITS,
    description: '',
    payee: fillToLength('مؤسسة الخدمات العقارية المتكاملة', 80),
  });
  return builder.ledger;
};

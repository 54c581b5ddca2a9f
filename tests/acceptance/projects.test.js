import {
  buildClient,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  NOW,
} from '~tests/support/factories';
import {addExpense, addPayment, addProject, openProject} from '~tests/support/flows';
import {getFigure, getInput, getLabel, listLabels, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

const SEARCH = 'ابحث بالاسم أو الموقع';
const PROJECTS = [
  buildProject({progress: 75}),
  buildProject({id: 'project-2', name: 'فيلا النرجس', location: 'جدة', status: 'paused'}),
  buildProject({id: 'project-3', name: 'مسجد', location: 'جدة', status: 'completed'}),
];

const renderProjects = () => renderApp({ledger: buildLedger({projects: PROJECTS})});
const listProjectNames = () => listLabels(/، الإنجاز /).map(label => label.split('،')[0]);
const readFirstProject = async platform => (await readSavedLedger(platform)).projects[0];

describe('the list', () => {
  test('a row has the client, status, progress, contract value and remaining', async () => {
    await renderProjects();

    await press('المشاريع');

    expect(getLabel('فيلا الياسمين')).toBe(
      'فيلا الياسمين، مكتب الريان، نشط، الإنجاز 75%، العقد 100,000 ر.س، المتبقي 100,000 ر.س',
    );
  });

  test('search matches the location', async () => {
    await renderProjects();
    await press('المشاريع');

    await type(SEARCH, 'جده');

    expect(listProjectNames()).toEqual(['فيلا النرجس', 'مسجد']);
  });

  test("search matches the client's name", async () => {
    const ledger = buildLedger({
      clients: [buildClient(), buildClient({id: 'client-2', name: 'نورة'})],
      projects: [
        buildProject(),
        buildProject({id: 'project-2', clientId: 'client-2', name: 'مسجد'}),
      ],
    });
    await renderApp({ledger});
    await press('المشاريع');

    await type(SEARCH, 'نوره');

    expect(listProjectNames()).toEqual(['مسجد']);
  });

  test('a new project is not hidden by the search or the filter', async () => {
    await renderProjects();
    await press('المشاريع', 'متوقف');
    await type(SEARCH, 'النرجس');

    await addProject({name: 'برج العليا', clientName: 'مكتب الريان', contractValue: '5000'});
    await press('رجوع');

    expect(listProjectNames()).toContain('برج العليا');
  });

  test('search updates the chip counts', async () => {
    await renderProjects();
    await press('المشاريع');

    await type(SEARCH, 'جده');

    expect(listLabels(/^(الكل|نشط)،/)).toEqual(['الكل، مشروعان', 'نشط، لا مشاريع']);
  });

  test('a status chip combines with search', async () => {
    await renderProjects();
    await press('المشاريع', 'متوقف');

    await type(SEARCH, 'فيلا');

    expect(listProjectNames()).toEqual(['فيلا النرجس']);
  });

  test('no match offers to clear the search and the filter', async () => {
    await renderProjects();
    await press('المشاريع', 'متوقف');
    await type(SEARCH, 'برج');

    await press('مسح البحث والتصفية');

    expect(listProjectNames()).toHaveLength(3);
  });

  test('a dashboard count opens the list already filtered', async () => {
    await renderProjects();

    await press('مكتمل');

    expect(listProjectNames()).toEqual(['مسجد']);
  });
});

describe('with an overdue project', () => {
  const ledger = buildLedger({
    projects: PROJECTS,
    payments: [buildPayment(), buildPayment({id: 'second', projectId: 'project-3', amount: 1_00})],
    instalments: [buildInstalment({projectId: 'project-3', dueDate: '2027-01-09'})],
  });

  test('its card has the overdue amount', async () => {
    await renderApp({ledger});

    await press('المشاريع');

    expect(getLabel('مسجد')).toContain('متأخر 19,999 ر.س');
  });

  test.each([
    ['المتبقي الأكبر أولًا', ['فيلا النرجس', 'مسجد', 'فيلا الياسمين']],
    ['المتأخر الأكبر أولًا', ['مسجد', 'فيلا الياسمين', 'فيلا النرجس']],
  ])('the list sorts by %s', async (sortLabel, expectedNames) => {
    await renderApp({ledger});

    await press('المشاريع', 'الترتيب', sortLabel);

    expect(listProjectNames()).toEqual(expectedNames);
  });
});

describe('the status', () => {
  test('any change is saved with a new updatedAt', async () => {
    const platform = await renderApp({
      ledger: buildLedger({projects: [buildProject({status: 'completed'})]}),
    });
    await openProject();

    await press('تغيير الحالة', 'متوقف', 'حفظ');

    const {status, updatedAt} = await readFirstProject(platform);
    expect([status, updatedAt.slice(0, 10)]).toEqual(['paused', NOW.slice(0, 10)]);
  });

  test.each([
    ['the sheet accepts', ['تغيير الحالة', 'مكتمل', 'حفظ'], 100],
    [
      'the sheet declines',
      ['تغيير الحالة', 'مكتمل', 'رفع نسبة الإنجاز من 75% إلى 100%', 'حفظ'],
      75,
    ],
    ['the form accepts', ['تعديل المشروع', 'مكتمل', 'رفع النسبة', 'حفظ المشروع'], 100],
    ['the form declines', ['تعديل المشروع', 'مكتمل', 'إبقاؤها', 'حفظ المشروع'], 75],
  ])('completing from %s the offer of 100%%', async (_title, controls, progress) => {
    const platform = await renderProjects();
    await openProject();

    await press(...controls);

    expect(await readFirstProject(platform)).toMatchObject({status: 'completed', progress});
  });

  test('an active project can be at 100%', async () => {
    const platform = await renderProjects();
    await openProject();

    await press('تعديل المشروع', '100%', 'حفظ المشروع');

    expect(await readFirstProject(platform)).toMatchObject({status: 'active', progress: 100});
  });

  test.each(['فيلا النرجس', 'مسجد'])('the inactive project %s takes entries', async name => {
    await renderProjects();
    await openProject(name);

    await addPayment({amount: '900'});
    await addExpense({amount: '200', category: 'نقل'});

    expect(getFigure('الصافي')).toBe('700 ر.س');
  });
});

describe('the form', () => {
  test('a new client is added inline and the other fields are kept', async () => {
    await renderApp({ledger: buildLedger({clients: [], projects: []})});
    await press('أضف أول مشروع');
    await type('اسم المشروع', 'برج العليا');
    await type('قيمة العقد', '5000');

    await press('عميل جديد');
    await type('اسم العميل', 'نورة');
    await press('حفظ العميل', 'حفظ المشروع');

    expect(queryText('نورة')).toBeOnTheScreen();
    expect(getFigure('المتبقي من عقد قيمته 5,000 ر.س')).toBe('5,000 ر.س');
  });

  test('closing the inline client sheet with a typed name asks first', async () => {
    await renderApp();
    await press('إضافة مشروع', 'عميل جديد');
    await type('اسم العميل', 'نورة');

    await press('إغلاق', 'متابعة التحرير');

    expect(getInput('اسم العميل')).toHaveDisplayValue('نورة');
  });

  test('the progress buttons step by 5 and stop at 100', async () => {
    await renderApp({ledger: buildLedger({projects: [buildProject({progress: 97})]})});
    await openProject();

    await press('تعديل المشروع', 'زيادة نسبة الإنجاز', 'إنقاص نسبة الإنجاز');

    expect(getInput('نسبة الإنجاز')).toHaveDisplayValue('95');
  });

  test('an empty form shows each error and saves nothing', async () => {
    const platform = await renderApp();

    await press('إضافة مشروع', 'حفظ المشروع');

    ['هذا الحقل مطلوب', 'اختر من القائمة', 'أدخل المبلغ'].forEach(message =>
      expect(queryText(message)).toBeOnTheScreen(),
    );
    expect((await readSavedLedger(platform)).projects).toHaveLength(1);
  });
});

describe('the detail screen', () => {
  test('lists payments newest first', async () => {
    const payments = ['2026-07-01', '2027-01-02', '2026-09-01'].map(date =>
      buildPayment({id: date, date}),
    );
    await renderApp({ledger: buildLedger({payments})});

    await openProject();

    expect(listLabels(/^نقدًا/).map(label => label.split('، ').at(-1))).toEqual([
      '2 يناير',
      '1 سبتمبر 2026',
      '1 يوليو 2026',
    ]);
  });

  test('the delete confirmation counts payments and expenses', async () => {
    const expenses = ['a', 'b'].map(id => buildExpense({id}));
    await renderApp({ledger: buildLedger({payments: [buildPayment()], expenses})});
    await openProject();

    await press('المزيد', 'حذف المشروع');

    expect(queryText('ستُحذف معه دفعة واحدة ومصروفان.')).toBeOnTheScreen();
  });
});

describe('an over-collection', () => {
  const openOverCollectedList = async () => {
    const ledger = buildLedger({
      projects: [buildProject({contractValue: 1_000_00})],
      payments: [buildPayment({amount: 1_500_00})],
    });
    await renderApp({ledger});
    await press('المشاريع');
  };

  test('is red, with no minus sign after its label', async () => {
    await openOverCollectedList();

    expect(getFigure('تحصيل زائد')).toBe('500 ر.س');
    expect(queryText('500 ر.س')).toHaveStyle({color: '#C62828'});
  });
});

test('a negative net has its minus sign left of the digits', async () => {
  await renderApp({ledger: buildLedger({expenses: [buildExpense({amount: 500_00})]})});

  await openProject();

  expect(queryText('-500 ر.س').children[0]).toContain('\u2066-500\u2069');
});

describe('uncollected work', () => {
  const ledger = buildLedger({
    clients: [buildClient()],
    projects: [
      buildProject({progress: 50}),
      buildProject({id: 'project-2', name: 'مسجد', progress: 90}),
      buildProject({id: 'project-3', name: 'مدرسة', progress: 10}),
    ],
    payments: [buildPayment(), buildPayment({id: 'advance', projectId: 'project-3'})],
  });

  test('is progress times contract value less paid', async () => {
    await renderApp({ledger});

    await openProject();

    expect(getFigure('أعمال منجزة لم تُحصَّل')).toBe('20,000 ر.س');
  });
});

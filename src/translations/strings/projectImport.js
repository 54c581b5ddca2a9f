import {isolateText, quoteText} from '../bidi';
import {counts, formatCharacters} from '../counts';
import {createCountFormatter} from '../plural';

const formatGenitiveProjects = count => (count === 2 ? 'مشروعين' : counts.projects(count));

const formatNewClients = createCountFormatter({
  one: 'عميل جديد',
  two: 'عميلان جديدان',
  few: 'عملاء جدد',
  many: 'عميلًا جديدًا',
  other: 'عميل جديد',
});

export const projectImportStrings = {
  projectImport: {
    title: 'استيراد من إكسل',
    description: 'أضف مشاريعك وعملاءك من جدولك الحالي',
    introTitle: 'انقل مشاريعك في دقيقة',
    introMessage: 'اختر جدول مشاريعك كما هو، بصيغة إكسل أو CSV. سترى كل صف قبل أن يُضاف.',
    requiredColumns: 'أعمدة لا بد منها',
    optionalColumns: 'أعمدة اختيارية',
    chooseFile: 'اختيار الملف',
    chooseOtherFile: 'اختيار ملف آخر',
    shareTemplate: 'مشاركة جدول فارغ',
    templateDescription: 'ليس عندك جدول؟ املأ هذا ثم استورده',
    templateSheet: 'المشاريع',
    reading: 'جارٍ قراءة الملف…',
    importing: 'جارٍ إضافة المشاريع…',

    fields: {
      name: 'المشروع',
      clientName: 'العميل',
      contractValue: 'قيمة العقد',
      paid: 'المدفوع سابقًا',
      startDate: 'تاريخ البدء',
      progress: 'نسبة الإنجاز',
      status: 'الحالة',
      location: 'الموقع',
      phone: 'هاتف العميل',
      notes: 'ملاحظات',
    },

    sheet: 'الورقة',
    columns: 'الأعمدة',
    otherColumns: count => ['', 'وعمود آخر', 'وعمودان آخران'][count] ?? `و${count} غيرها`,
    columnNumber: number => `العمود ${number}`,
    noColumn: 'لا يوجد',
    chooseColumn: 'اختر العمود',
    columnsHint: 'اختر لكل بيان عموده في جدولك. الثلاثة الأولى لا بد منها.',
    applyColumns: 'عرض المشاريع',
    chooseColumns: 'تحديد الأعمدة',

    summary: (projectCount, newClientCount) =>
      counts.projects(projectCount) +
      (newClientCount ? ` و${formatNewClients(newClientCount)}` : ''),
    vatNotice: rate => `تُعدّ المبالغ شاملة ضريبة ${rate}.`,
    skippedRows: createCountFormatter({
      one: 'صف واحد لن يُستورد',
      two: 'صفّان لن يُستوردا',
      few: 'صفوف لن تُستورد',
      many: 'صفًّا لن تُستورد',
      other: 'صف لن تُستورد',
    }),
    row: (rowNumber, name) => `الصف ${rowNumber}${name ? `: ${isolateText(name)}` : ''}`,
    projects: 'المشاريع',
    paidAmount: amount => `دُفع ${amount}`,
    add: count => `إضافة ${formatGenitiveProjects(count)}`,
    added: count => `تمت إضافة ${formatGenitiveProjects(count)}`,

    nothingTitle: 'لا مشاريع جديدة',
    noRowsMessage: 'لا صفوف مشاريع في هذا الجدول. املأه واحفظه، ثم اختره من جديد.',
    allSkippedMessage: 'كل صفوف الجدول مضافة من قبل أو تحتاج إلى تصحيح، والسبب تحت كل صف.',

    /** Why a row is skipped, when no single cell is the cause. */
    rowIssues: {
      existing_project: 'المشروع موجود لهذا العميل',
      repeated_project: 'المشروع مكرر في صف سابق للعميل نفسه',
      ambiguous_client: 'عندك أكثر من عميل بهذا الاسم. ميّز بين الأسماء ثم أعد الاستيراد',
      shifted_cells: 'خلاياه أكثر من أعمدة الجدول، ولعل السبب فاصلة داخل مبلغ أو اسم',
    },
    emptyCell: field => `خانة ${quoteText(field)} فارغة`,
    longCell: (field, limit) => `خانة ${quoteText(field)} أطول من ${formatCharacters(limit)}`,
    invalidCell: (field, text, cause) => `${field} ${quoteText(text)}: ${cause}`,
    cellCauses: {
      not_a_number: 'اكتب المبلغ بالأرقام',
      negative_amount: 'المبلغ لا يكون سالبًا',
      amount_too_large: 'المبلغ أكبر من الحد',
      ambiguous_amount: 'الفاصل قد يكون للآلاف أو للكسور. احذف فاصل الآلاف',
      other_currency: 'العملة غير عملة المكتب',
      ditto_mark: 'اكتب الاسم بدل علامة التكرار',
      formula_error: 'في معادلة الخلية خطأ',
      hijri_date: 'تاريخ هجري. اكتبه بالميلادي',
      invalid_date: 'اكتب اليوم والشهر والسنة بالميلادي',
      ambiguous_date: 'ترتيب اليوم والشهر مختلف بين صفوف العمود',
      date_too_late: 'بعد أكثر من سنة من اليوم',
      invalid_progress: 'اكتب نسبة من 0 إلى 100',
      ambiguous_progress: 'أضف علامة النسبة المئوية ليتضح المقصود',
      unknown_status: 'اكتب نشط أو متوقف أو مكتمل',
    },

    problems: {
      columns_not_recognized: {
        title: 'حدّد أعمدة الجدول',
        message: 'لم تتضح الأعمدة من عناوينها. اختر عمود المشروع والعميل وقيمة العقد.',
      },
      legacy_or_protected_file: {
        title: 'الملف قديم أو محمي بكلمة مرور',
        message: 'افتحه في إكسل، وأزل كلمة المرور إن وُجدت، ثم اختر «حفظ باسم» بصيغة xlsx.',
      },
      unsupported_encoding: {
        title: 'تعذّرت قراءة الملف',
        message: 'ليس ملف إكسل، أو هو CSV بترميز آخر. احفظه من إكسل بصيغة xlsx أو CSV UTF-8.',
      },
      unsupported_file: {
        title: 'هذا ليس ملف إكسل',
        message: 'افتح جدولك في برنامجه، واحفظه أو صدّره بصيغة xlsx، ثم اختره.',
      },
      damaged_file: {
        title: 'الملف تالف أو ناقص',
        message: 'افتحه في إكسل واحفظ منه نسخة جديدة، ثم اخترها.',
      },
      unbalanced_quotes: {
        title: 'تعذّر فصل خلايا الملف',
        message: 'فيه علامة تنصيص في غير موضعها. افتحه في إكسل وراجعه، ثم احفظه بصيغة xlsx.',
      },
      too_many_rows: {
        title: 'الجدول أكبر من الحد',
        message: 'الحد 5,000 صف في الورقة. انسخ جدول المشاريع وحده إلى ملف جديد، أو قسّمه.',
      },
      file_too_large: {
        title: 'الملف أكبر من الحد',
        message: 'الحد 20 ميغابايت من البيانات. انسخ جدول المشاريع وحده إلى ملف جديد.',
      },
      file_dialog_blocked: {
        title: 'نافذة الملفات السابقة لم تُغلق',
        message: 'أغلق التطبيق تمامًا وافتحه من جديد، ثم اختر الملف.',
      },
      read_failed: {
        title: 'تعذّر فتح الملف',
        message: 'احفظ نسخة منه على هذا الجهاز، ثم اخترها.',
      },
    },
  },
};

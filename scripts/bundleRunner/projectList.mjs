import writeExcelFile from 'write-excel-file/node';

const HEADER = ['المشروع', 'العميل', 'قيمة العقد', 'المدفوع', 'نسبة الإنجاز', 'الموقع'];
const CLIENT_COUNT = 20;

/** A picked `.xlsx` file of `projectCount` projects, each with a contract of 1,000 and 200 paid. */
export const createProjectListFile = async projectCount => {
  const rows = Array.from({length: projectCount}, (_, index) => [
    `مشروع مستورد ${index + 1}`,
    `عميل مستورد ${(index % CLIENT_COUNT) + 1}`,
    1000,
    200,
    50,
    'الرياض',
  ]);
  const bytes = await writeExcelFile([HEADER, ...rows]).toBuffer();
  return {name: 'projects.xlsx', base64: bytes.toString('base64')};
};

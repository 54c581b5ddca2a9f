import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Rows from 'lucide-react-native/icons/rows-3';

import {ar} from '~translations/ar';

import {ActionSheet} from './ActionSheet';

/** Asks for the file format of an export. It offers a PDF only with `onSharePdf`. */
export const ExportFormatSheet = ({onSharePdf, onShareWorkbook, onShareCsv, onClose}) => (
  <ActionSheet
    title={ar.accountantExport.formatTitle}
    actions={[
      onSharePdf && {
        icon: FileText,
        tone: 'info',
        title: ar.reports.pdf,
        description: ar.reports.pdfDescription,
        onPress: onSharePdf,
      },
      {
        icon: FileSpreadsheet,
        tone: 'success',
        title: ar.accountantExport.workbook,
        description: ar.accountantExport.workbookDescription,
        onPress: onShareWorkbook,
      },
      {
        icon: Rows,
        title: ar.accountantExport.csv,
        description: ar.accountantExport.csvDescription,
        onPress: onShareCsv,
      },
    ]}
    onClose={onClose}
  />
);

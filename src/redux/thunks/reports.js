import {renderReportHtml} from '~services/documents/reportHtml';

import {createExportThunk} from './files';

export const exportReport = reportDocument => {
  const {from, to} = reportDocument.monthRange;
  const fileName = from === to ? `report-${from}.pdf` : `report-${from}-to-${to}.pdf`;
  return createExportThunk(exporter =>
    exporter.writePdf(fileName, renderReportHtml, reportDocument),
  );
};

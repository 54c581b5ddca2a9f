import {serializeEntriesCsv} from '~domain/csvExport';
import {createProjectTemplate} from '~formatting/worksheets/projectTemplate';
import {MAX_WORKBOOK_BYTES, readSheets} from '~services/projectWorkbook';
import {serializeWorkbook} from '~services/spreadsheets/xlsxWriter';

import {createExportThunk, createPickThunk} from './files';
import {selectWorkbookTables} from '../selectors/workbook';

// Metro inlines these imports where they are used, so the spreadsheet libraries load on first use.

const formatPeriodSuffix = monthRange =>
  monthRange ? `${monthRange.from}-to-${monthRange.to}` : 'all';

export const exportEntriesCsv = monthRange =>
  createExportThunk((exporter, {ledger}) =>
    exporter.writeText(
      `midmak-entries-${formatPeriodSuffix(monthRange)}.csv`,
      serializeEntriesCsv(ledger, monthRange),
    ),
  );

export const exportWorkbook = monthRange =>
  createExportThunk(async (exporter, state) =>
    exporter.writeBytes(
      `midmak-accounts-${formatPeriodSuffix(monthRange)}.xlsx`,
      await serializeWorkbook(selectWorkbookTables(state, monthRange)),
    ),
  );

export const exportProjectTemplate = () =>
  createExportThunk(async exporter =>
    exporter.writeBytes('midmak-projects.xlsx', await serializeWorkbook([createProjectTemplate()])),
  );

/** Resolves `{name, bytes}`, `{errorCode}`, or null when the user cancels. */
export const pickProjectList = () =>
  createPickThunk(filePicker => filePicker.pickBinaryFile(MAX_WORKBOOK_BYTES));

export const readProjectList = bytes => () => readSheets(bytes);

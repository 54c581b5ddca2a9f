import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {listDesignStageRows, listMonthlyRows, resolveRowAmounts} from '~domain/schedule';
import {monthlyTemplateSchema, scheduleFormSchema} from '~domain/schemas/scheduleForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useScheduleActions} from '~hooks/useSchedule';

const DEFAULT_MONTH_COUNT = '12';

const listTemplateRows = ({template, customRows, ...monthlyFields}, {project, totals}) => {
  if (template === 'stages') {
    return listDesignStageRows(project.startDate);
  }
  if (template === 'monthly') {
    const {success, output} = v.safeParse(monthlyTemplateSchema, monthlyFields);
    return success ? listMonthlyRows(output, totals.contractValue) : [];
  }
  return customRows;
};

/** A template generates its rows. Changing one of them makes them the custom schedule. */
export const useScheduleEditor = account => {
  const {project, instalments, totals} = account;
  const {saveRows, deleteSchedule} = useScheduleActions(account);

  const form = useScreenForm({
    schema: scheduleFormSchema,
    defaultValues: {
      template: instalments.length > 0 || totals.contractValue <= 0 ? 'custom' : 'stages',
      customRows: instalments,
      amount: '',
      monthCount: DEFAULT_MONTH_COUNT,
      firstDate: project.startDate,
    },
    onSave: () => saveRows(rows),
  });
  const values = useWatch({control: form.control});
  const rows = resolveRowAmounts(listTemplateRows(values, account), totals.contractValue);

  const setRows = nextRows => {
    form.setFieldValue('customRows', nextRows);
    form.setFieldValue('template', 'custom');
  };

  return {
    form,
    template: values.template,
    rows,
    addRow: row => setRows([...rows, row]),
    updateRow: (rowIndex, fields) =>
      setRows(rows.map((row, index) => (index === rowIndex ? {...row, ...fields} : row))),
    removeRow: rowIndex => setRows(rows.filter((_, index) => index !== rowIndex)),
    swapRows: (firstIndex, secondIndex) => {
      const nextRows = [...rows];
      nextRows[firstIndex] = rows[secondIndex];
      nextRows[secondIndex] = rows[firstIndex];
      setRows(nextRows);
    },
    deleteSchedule: () => form.closeAfterWrite(deleteSchedule),
  };
};

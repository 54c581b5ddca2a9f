import Repeat from 'lucide-react-native/icons/repeat';
import Store from 'lucide-react-native/icons/store';

import {Button} from '~components/base/Button';
import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {NoteField} from '~components/forms/NoteField';
import {TextField} from '~components/forms/TextField';
import {ROUTES} from '~constants/routeNames';
import {createExpenseFormSchema, OFFICE_OPTION_VALUE} from '~domain/schemas/expenseForm';
import {getSavedVatRate, getVatOverride} from '~domain/vat';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useEntry, useEntryFormValues} from '~hooks/useEntry';
import {useExpenseActions} from '~hooks/useExpenses';
import {useProjectCount} from '~hooks/useProjects';
import {useSettings} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {CategoryField} from './components/CategoryField';
import {EntryFormScreen} from './components/EntryFormScreen';
import {ExpenseSwitches} from './components/ExpenseSwitches';
import {ProjectField} from './components/ProjectField';

const getDetailValues = (expense, hasVat) => ({
  description: expense?.description ?? '',
  payee: expense?.payee ?? '',
  isRecharged: expense?.isRecharged ?? false,
  hasTaxInvoice: hasVat,
});

/** The project, the category and the date repeat. */
const getNextValues = values => ({
  ...values,
  ...getDetailValues(undefined, false),
  amount: '',
  vatOverride: null,
});

/** Edits `expenseId`, or adds an expense, which starts as a copy of `repeatedExpenseId` if given. */
export const ExpenseFormScreen = ({navigation, route}) => {
  const {expenseId, repeatedExpenseId, projectId, categoryId} = route.params ?? {};
  const source = useEntry('expenses', expenseId ?? repeatedExpenseId);
  const expense = expenseId ? source : undefined;
  const entryValues = useEntryFormValues(source, projectId);
  const projectCount = useProjectCount();
  const {vatRate: officeVatRate} = useSettings();
  const today = useToday();
  const {saveExpense, deleteExpense} = useExpenseActions();

  const isOfficeExpense = (source ? source.projectId : projectId) === null || projectCount === 0;
  const sourceVatRate = getSavedVatRate(source, officeVatRate);
  const vatRate = expense ? sourceVatRate : officeVatRate;
  const hasVat = source?.vatAmount > 0 && (Boolean(expense) || officeVatRate > 0);

  const form = useScreenForm({
    schema: createExpenseFormSchema({today, vatRate, editedExpense: expense}),
    defaultValues: {
      ...entryValues,
      ...getDetailValues(source, hasVat),
      projectId: isOfficeExpense ? OFFICE_OPTION_VALUE : entryValues.projectId,
      categoryId: source?.categoryId ?? categoryId ?? '',
      date: expense?.date ?? today,
      vatOverride: hasVat ? getVatOverride(source, sourceVatRate) : null,
    },
    getNextValues: expense ? undefined : getNextValues,
    onSave: values => saveExpense({...values, id: expenseId}),
  });
  const {control} = form;
  const projectField = <ProjectField control={control} hasOfficeOption />;

  return (
    <EntryFormScreen form={form} strings={ar.expenses} entry={expense} onDelete={deleteExpense}>
      <AmountField control={control} name="amount" label={ar.fields.amount} autoFocus={!expense} />
      {/* A preset project moves down, so that the category chips clear the keyboard. */}
      {!projectId && projectField}
      <CategoryField form={form} />
      {projectId && projectField}
      <DateField control={control} name="date" label={ar.fields.date} />
      <NoteField
        control={control}
        name="description"
        placeholder={ar.expenses.descriptionPlaceholder}
      />
      <TextField
        control={control}
        name="payee"
        label={ar.fields.payee}
        placeholder={ar.expenses.payeePlaceholder}
        icon={Store}
        isOptional
      />
      <ExpenseSwitches control={control} vatRate={vatRate} usesVat={vatRate > 0 || hasVat} />
      {expense && (
        <Button
          variant="outline"
          icon={Repeat}
          label={ar.expenses.repeat}
          onPress={() => navigation.replace(ROUTES.expenseForm, {repeatedExpenseId: expenseId})}
        />
      )}
    </EntryFormScreen>
  );
};

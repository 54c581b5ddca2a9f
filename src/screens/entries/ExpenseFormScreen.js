import TextIcon from 'lucide-react-native/icons/text-align-end';

import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {TextField} from '~components/forms/TextField';
import {createExpenseFormSchema} from '~domain/schemas/expenseForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useEntry, useEntryFormValues} from '~hooks/useEntry';
import {useExpenseActions} from '~hooks/useExpenses';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {CategoryField} from './components/CategoryField';
import {EntryFormScreen} from './components/EntryFormScreen';
import {ProjectField} from './components/ProjectField';

export const ExpenseFormScreen = ({route}) => {
  const {expenseId, projectId, categoryId} = route.params ?? {};
  const expense = useEntry('expenses', expenseId);
  const entryValues = useEntryFormValues(expense, projectId);
  const today = useToday();
  const {saveExpense, deleteExpense} = useExpenseActions();

  const form = useScreenForm({
    schema: createExpenseFormSchema(today),
    defaultValues: {
      ...entryValues,
      categoryId: expense?.categoryId ?? categoryId ?? '',
      description: expense?.description ?? '',
    },
    onSave: values => saveExpense({...values, id: expenseId}),
  });
  const {control} = form;

  return (
    <EntryFormScreen form={form} strings={ar.expenses} entry={expense} onDelete={deleteExpense}>
      <AmountField control={control} name="amount" label={ar.fields.amount} autoFocus={!expense} />
      {/* A preset project moves down, so that the category chips clear the keyboard. */}
      {!projectId && <ProjectField control={control} />}
      <CategoryField form={form} />
      {projectId && <ProjectField control={control} />}
      <DateField control={control} name="date" label={ar.fields.date} />
      <TextField
        control={control}
        name="description"
        label={ar.fields.description}
        placeholder={ar.expenses.descriptionPlaceholder}
        icon={TextIcon}
        isOptional
      />
    </EntryFormScreen>
  );
};

import {useValidatedForm} from '~hooks/forms/useValidatedForm';

import {SubmitButton} from '../forms/SubmitButton';
import {SheetLayout} from '../overlays/SheetLayout';

/** A short form in a sheet. It closes with the id that `onSave` resolves. */
export const FormSheet = ({
  title,
  submitLabel,
  schema,
  defaultValues,
  onSave,
  renderFields,
  onClose,
  onDirtyChange,
}) => {
  const form = useValidatedForm({
    schema,
    defaultValues,
    onDirtyChange,
    onSave: values => onSave(values),
    onSaved: result => onClose(result.id),
  });

  return (
    <SheetLayout title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      {renderFields(form)}
    </SheetLayout>
  );
};

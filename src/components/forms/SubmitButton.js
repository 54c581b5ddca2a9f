import {useIsSavingOrSaved} from '~hooks/forms/useIsSavingOrSaved';

import {Button} from '../base/Button';

/** After a successful save, the spinner stays during the closing transition. */
export const SubmitButton = ({form, ...props}) => {
  const isSavingOrSaved = useIsSavingOrSaved(form.control);
  return <Button isLoading={isSavingOrSaved} onPress={form.submitForm} {...props} />;
};

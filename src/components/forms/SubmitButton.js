import {useFormState} from 'react-hook-form';

import {Button} from '../base/Button';

/** After a successful save, the spinner stays during the closing transition. */
export const SubmitButton = ({form, ...props}) => {
  const {isSubmitting, isSubmitSuccessful} = useFormState({control: form.control});
  return (
    <Button isLoading={isSubmitting || isSubmitSuccessful} onPress={form.submitForm} {...props} />
  );
};

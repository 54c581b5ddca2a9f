import {useFormState} from 'react-hook-form';

import {Button} from '../base/Button';

export const SubmitButton = ({form, ...props}) => {
  const {isSubmitting} = useFormState({control: form.control});
  return <Button isLoading={isSubmitting} onPress={form.submit} {...props} />;
};

import {useFormState} from 'react-hook-form';

/** True from a submit until it fails. After a successful one, it stays true while the form closes. */
export const useIsSavingOrSaved = control => {
  const {isSubmitting, isSubmitSuccessful} = useFormState({control});

  return isSubmitting || isSubmitSuccessful;
};

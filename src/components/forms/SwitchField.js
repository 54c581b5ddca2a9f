import {useFormField} from '~hooks/forms/useFormField';

import {SwitchRow} from './SwitchRow';

export const SwitchField = ({control, name, label, description}) => {
  const {value, onChange} = useFormField({control, name});
  return <SwitchRow label={label} description={description} isOn={value} onChange={onChange} />;
};

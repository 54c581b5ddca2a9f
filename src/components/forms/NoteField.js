import TextIcon from 'lucide-react-native/icons/text-align-end';

import {ar} from '~translations/ar';

import {TextField} from './TextField';

export const NoteField = ({control, name = 'note', placeholder}) => (
  <TextField
    control={control}
    name={name}
    label={ar.fields[name]}
    placeholder={placeholder}
    icon={TextIcon}
    isOptional
    isWrapping
  />
);

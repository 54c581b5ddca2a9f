import {useState} from 'react';

import {FieldBox} from './FieldBox';
import {Input} from './Input';

/** An input in a box that shows its focus. `children` sit at the end of the box. */
export const InputBox = ({icon, hasError, onBlur, children, ...inputProps}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <FieldBox icon={icon} isFocused={isFocused} hasError={hasError}>
      <Input onFocus={() => setIsFocused(true)} onBlur={handleBlur} {...inputProps} />
      {children}
    </FieldBox>
  );
};

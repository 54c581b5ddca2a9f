import {FilterChip} from '~components/base/FilterChip';
import {OptionListSheet} from '~components/sheets/OptionListSheet';
import {useOverlays} from '~contexts/app';

/** A filter on one of `options`. `onChange` gets its value, or undefined when there is none. */
export const OptionChip = ({title, placeholder, options, value, onChange}) => {
  const {showSheet} = useOverlays();
  return (
    <FilterChip
      placeholder={placeholder}
      selection={options.find(option => option.value === value)?.label}
      onChoose={async () => onChange(await showSheet(OptionListSheet, {title, options}))}
      onClear={() => onChange(undefined)}
    />
  );
};

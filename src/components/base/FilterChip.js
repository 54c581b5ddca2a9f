import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {Chip} from './Chip';

/** Opens a choice while the filter is off, and clears the filter while it has a `selection`. */
export const FilterChip = ({placeholder, selection, onChoose, onClear}) =>
  selection ? (
    <Chip
      isSelected
      title={isolateText(selection)}
      label={ar.common.clearFilter(selection)}
      endIcon={X}
      onPress={onClear}
    />
  ) : (
    <Chip title={placeholder} endIcon={ChevronDown} onPress={onChoose} />
  );

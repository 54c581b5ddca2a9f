import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

/** Time runs right to left. A step with no handler is disabled. */
export const Stepper = ({variant, text, previousLabel, nextLabel, onPrevious, onNext, style}) => (
  <Row variant="spread" gap={0} style={style}>
    <IconButton
      label={previousLabel}
      icon={ChevronRight}
      isRepeatable
      isDisabled={!onPrevious}
      onPress={onPrevious}
    />
    <Text variant={variant} weight="semibold" align="center">
      {text}
    </Text>
    <IconButton
      label={nextLabel}
      icon={ChevronLeft}
      isRepeatable
      isDisabled={!onNext}
      onPress={onNext}
    />
  </Row>
);

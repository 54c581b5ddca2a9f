import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {Chip} from '~components/base/Chip';
import {IconButton} from '~components/base/IconButton';
import {Row} from '~components/base/Row';
import {PROGRESS_STEP, stepProgress} from '~domain/progress';
import {formatPercent} from '~formatting/numbers';
import {ar} from '~translations/ar';

import {ProgressSlider} from './ProgressSlider';

const PRESETS = [0, 25, 50, 75, 100];

/** The slider between its step buttons, above the usual values. */
export const ProgressControl = ({progress, onSlide, onChange}) => (
  <View>
    <Row>
      <IconButton
        isRepeatable
        label={ar.projects.decreaseProgress}
        icon={Minus}
        color="text"
        onPress={() => onChange(stepProgress(progress, -PROGRESS_STEP))}
      />
      <ProgressSlider progress={progress} onSlide={onSlide} onChange={onChange} />
      <IconButton
        isRepeatable
        label={ar.projects.increaseProgress}
        icon={Plus}
        color="text"
        onPress={() => onChange(stepProgress(progress, PROGRESS_STEP))}
      />
    </Row>
    <Row gap={6}>
      {PRESETS.map(preset => (
        <Chip
          key={preset}
          isFlexible
          title={formatPercent(preset)}
          isSelected={preset === progress}
          onPress={() => onChange(preset)}
        />
      ))}
    </Row>
  </View>
);

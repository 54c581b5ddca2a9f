import Minus from 'lucide-react-native/icons/minus';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Chip} from '~components/base/Chip';
import {ChipGroup} from '~components/base/ChipGroup';
import {IconButton} from '~components/base/IconButton';
import {TextField} from '~components/forms/TextField';
import {parseProgress} from '~domain/schemas/projectForm';
import {formatPercent} from '~formatting/numbers';
import {SPACING} from '~theme/metrics';
import {FONT_FAMILIES} from '~theme/typography';
import {ar} from '~translations/ar';

const STEP = 5;
const PRESETS = [0, 25, 50, 75, 100];

export const ProgressField = ({form}) => {
  const progress = parseProgress(useWatch({control: form.control, name: 'progress'}));
  const setProgress = value => form.setChoice('progress', String(value));
  const stepProgress = step => setProgress(Math.max(0, Math.min(100, (progress || 0) + step)));

  return (
    <TextField
      control={form.control}
      name="progress"
      label={ar.fields.progress}
      icon={Percent}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.input}
      footer={
        <ChipGroup>
          {PRESETS.map(preset => (
            <Chip
              key={preset}
              title={formatPercent(preset)}
              isSelected={preset === progress}
              onPress={() => setProgress(preset)}
            />
          ))}
        </ChipGroup>
      }>
      <IconButton
        label={ar.projects.decreaseProgress}
        icon={Minus}
        color="text"
        onPress={() => stepProgress(-STEP)}
      />
      <IconButton
        label={ar.projects.increaseProgress}
        icon={Plus}
        color="text"
        style={styles.lastButton}
        onPress={() => stepProgress(STEP)}
      />
    </TextField>
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: FONT_FAMILIES.bold, fontSize: 18},
  lastButton: {marginEnd: -SPACING.sm - 2},
});

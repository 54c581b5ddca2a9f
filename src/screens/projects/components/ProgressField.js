import Percent from 'lucide-react-native/icons/percent';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {TextField} from '~components/forms/TextField';
import {parseProgress} from '~domain/schemas/projectForm';
import {FONT_FAMILIES} from '~theme/typography';
import {ar} from '~translations/ar';

import {ProgressControl} from './ProgressControl';

/** While the text is not a number, the control stays at `savedProgress`. */
export const ProgressField = ({form, savedProgress}) => {
  const typedProgress = parseProgress(useWatch({control: form.control, name: 'progress'}));
  const progress = Number.isNaN(typedProgress) ? savedProgress : Math.min(typedProgress, 100);
  const setProgress = value => value !== null && form.setFieldValue('progress', String(value));

  return (
    <TextField
      control={form.control}
      name="progress"
      label={ar.fields.progress}
      icon={Percent}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.input}
      footer={<ProgressControl progress={progress} onSlide={setProgress} onChange={setProgress} />}
    />
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: FONT_FAMILIES.bold, fontSize: 18},
});

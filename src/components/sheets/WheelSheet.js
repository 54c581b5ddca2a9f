import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';

import {createThemedStyles} from '~contexts/theme';
import {FONT_FAMILIES} from '~theme/typography';
import {ar} from '~translations/ar';

import {Button} from '../base/Button';
import {SheetLayout} from '../overlays/SheetLayout';

export const WheelSheet = ({title, options, value, getOptionLabel, onClose}) => {
  const styles = useStyles();
  const [selectedValue, setSelectedValue] = useState(value || options[0].value);
  return (
    <SheetLayout
      title={title}
      isScrollable={false}
      footer={<Button label={ar.common.done} onPress={() => onClose(selectedValue)} />}>
      <Picker
        accessibilityLabel={title}
        selectedValue={selectedValue}
        itemStyle={styles.item}
        onValueChange={setSelectedValue}>
        {options.map(option => (
          <Picker.Item key={option.value} value={option.value} label={getOptionLabel(option)} />
        ))}
      </Picker>
    </SheetLayout>
  );
};

const useStyles = createThemedStyles(colors => ({
  item: {color: colors.text, fontFamily: FONT_FAMILIES.medium, fontSize: 18},
}));

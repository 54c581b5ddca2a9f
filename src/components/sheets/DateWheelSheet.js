import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {usePlatform} from '~contexts/app';
import {useTheme} from '~contexts/theme';
import {ar} from '~translations/ar';

import {Button} from '../base/Button';
import {SheetLayout} from '../overlays/SheetLayout';

export const DateWheelSheet = ({title, value, maximumDate, onClose}) => {
  const {Wheel} = usePlatform().datePicker;
  const {colors, scheme} = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <SheetLayout
      title={title}
      isScrollable={false}
      footer={<Button label={ar.common.done} onPress={() => onClose(selectedDate)} />}>
      <View style={styles.wheel}>
        <Wheel
          value={selectedDate}
          maximumDate={maximumDate}
          textColor={colors.text}
          themeVariant={scheme}
          onChange={setSelectedDate}
        />
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  wheel: {alignItems: 'center'},
});

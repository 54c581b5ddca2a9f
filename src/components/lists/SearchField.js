import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';
import {Input} from '../forms/Input';

const VARIANT_COLORS = {
  header: {color: 'onHeader', secondaryColor: 'onHeaderSecondary'},
  sheet: {color: 'text', secondaryColor: 'textSecondary'},
};

export const SearchField = ({label, query, onChange, variant = 'header'}) => {
  const styles = useStyles();
  const {color, secondaryColor} = VARIANT_COLORS[variant];
  return (
    <View style={[styles.field, styles[variant]]}>
      <Icon icon={Search} color={secondaryColor} />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        color={color}
        placeholderColor={secondaryColor}
        returnKeyType="search"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          label={ar.common.clearSearch}
          icon={X}
          color={color}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    minHeight: HEIGHTS.touchTarget + 2,
    paddingStart: SPACING.md + 2,
    borderRadius: RADII.button,
  },
  header: {backgroundColor: colors.headerControl},
  sheet: {backgroundColor: colors.surfaceMuted},
}));

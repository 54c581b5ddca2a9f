import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {CATEGORY_ICON_NAMES, getCategoryIconName} from '~formatting/categoryIcons';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CATEGORY_ICONS} from './categoryIcons';
import {Icon} from '../base/Icon';
import {Touchable} from '../base/Touchable';
import {Field} from '../forms/Field';

const COLUMN_COUNT = 6;

/** Until the user chooses an icon, the selection follows the name as it is typed. */
export const CategoryIconField = ({form}) => {
  const styles = useStyles();
  const [name, icon] = useWatch({control: form.control, name: ['name', 'icon']});
  const selectedName = getCategoryIconName({name, icon});
  return (
    <Field label={ar.fields.icon}>
      <View role="radiogroup" style={styles.grid}>
        {CATEGORY_ICON_NAMES.map(iconName => {
          const isSelected = iconName === selectedName;
          return (
            <Touchable
              key={iconName}
              role="radio"
              label={ar.categories.icons[iconName].label}
              aria-checked={isSelected}
              style={styles.cell}
              onPress={() => form.setFieldValue('icon', iconName)}>
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon
                  icon={CATEGORY_ICONS[iconName]}
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  // Rounded down, so that rounding in the layout never wraps a row's last cell.
  cell: {width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, padding: SPACING.xs},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHTS.touchTarget,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: {backgroundColor: colors.primary},
}));

import {memo} from 'react';
import {View} from 'react-native';

import {Icon} from '~components/base/Icon';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles} from '~contexts/theme';
import {useIsKeyboardVisible} from '~hooks/ui/useIsKeyboardVisible';
import {SPACING} from '~theme/metrics';

// Memoized, because the bar renders again on every navigation inside a tab.
const TabButton = memo(({navigation, routeKey, routeName, title, icon, isSelected}) => {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';

  // The focused tab's stack handles `tabPress` by returning to its first screen.
  const selectTab = () => {
    navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
    navigation.navigate(routeName);
  };

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={selectTab}>
      {isSelected && <View style={styles.indicator} />}
      <Icon icon={icon} color={color} size={23} />
      <Text variant="small" weight={isSelected ? 'bold' : 'medium'} color={color}>
        {title}
      </Text>
    </Touchable>
  );
});

export const BottomBar = ({state, descriptors, navigation, insets}) => {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          navigation={navigation}
          routeKey={key}
          routeName={name}
          title={descriptors[key].options.title}
          icon={descriptors[key].options.icon}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.md - 1, paddingBottom: 6},
  indicator: {
    position: 'absolute',
    top: 0,
    width: 54,
    height: 3,
    borderBottomStartRadius: 3,
    borderBottomEndRadius: 3,
    backgroundColor: colors.accent,
  },
}));

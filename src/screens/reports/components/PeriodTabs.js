import {View} from 'react-native';

import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles} from '~contexts/theme';
import {getRelativePeriods, isSamePeriod} from '~domain/periods';
import {useToday} from '~hooks/useToday';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';
import {ar} from '~translations/ar';

const PERIOD_KEYS = ['thisMonth', 'lastQuarter', 'thisYear'];

const PeriodTab = ({label, isSelected, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={onPress}>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'header' : 'onHeader'}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
};

/** The most used periods, and a last tab that is selected for any other period. */
export const PeriodTabs = ({monthRange, onChange, onOther}) => {
  const styles = useStyles();
  const periods = getRelativePeriods(useToday());
  const selectedKey = PERIOD_KEYS.find(key => isSamePeriod(periods[key], monthRange));
  return (
    <View style={styles.tabs}>
      {PERIOD_KEYS.map(key => (
        <PeriodTab
          key={key}
          label={ar.periodNames[key]}
          isSelected={key === selectedKey}
          onPress={() => onChange(periods[key])}
        />
      ))}
      <PeriodTab label={ar.reports.otherPeriod} isSelected={!selectedKey} onPress={onOther} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tabs: {flexDirection: 'row', gap: SPACING.sm - 2},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.headerControl,
  },
  selectedTab: {backgroundColor: colors.onHeader},
}));

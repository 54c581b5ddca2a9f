import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import Tags from 'lucide-react-native/icons/tags';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Text} from '~components/base/Text';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {CURRENCY_OPTIONS} from '~components/ledger/options';
import {MenuRow} from '~components/lists/MenuRow';
import {OptionListSheet} from '~components/sheets/OptionListSheet';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {formatVatRate} from '~formatting/numbers';
import {useCategories} from '~hooks/useCategories';
import {useHasPin} from '~hooks/useLock';
import {useNumberingEditor} from '~hooks/useReceiptCounters';
import {useSettings, useSettingsActions} from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

import {BackupSettings} from './components/BackupSettings';
import {DataSettings} from './components/DataSettings';
import {NumberingSheet} from './components/NumberingSheet';
import {SettingsGroup} from './components/SettingsGroup';
import packageJson from '../../../package.json';

export const SettingsScreen = ({navigation}) => {
  const {officeName, currency, vatRate} = useSettings();
  const categoryCount = useCategories().length;
  const hasPin = useHasPin();
  const {changeCurrency} = useSettingsActions();
  const loadNumbering = useNumberingEditor();
  const {showSheet} = useOverlays();

  const chooseCurrency = async () => {
    const sheetProps = {title: ar.fields.currency, options: CURRENCY_OPTIONS, value: currency};
    const nextCurrency = await showSheet(OptionListSheet, sheetProps);
    if (nextCurrency && nextCurrency !== currency) {
      await changeCurrency(nextCurrency);
    }
  };

  return (
    <Screen>
      <TopBar title={ar.tabs.settings} subtitle={ar.settings.subtitle} />

      <ScrollView contentContainerStyle={styles.content}>
        <SettingsGroup title={ar.settings.office}>
          <MenuRow
            icon={Building}
            title={ar.office.title}
            description={isolateText(officeName)}
            onPress={() => navigation.navigate(ROUTES.officeForm)}
          />
          <MenuRow
            icon={Coins}
            title={ar.fields.currency}
            value={getCurrency(currency).name}
            onPress={chooseCurrency}
          />
          <MenuRow
            icon={Percent}
            title={ar.vat.title}
            value={vatRate > 0 ? formatVatRate(vatRate) : ar.vat.off}
            onPress={() => navigation.navigate(ROUTES.vatForm)}
          />
          <MenuRow
            icon={Tags}
            title={ar.categories.title}
            value={String(categoryCount)}
            onPress={() => navigation.navigate(ROUTES.categories)}
          />
          <MenuRow
            icon={Hash}
            title={ar.numbering.title}
            onPress={async () => showSheet(NumberingSheet, await loadNumbering())}
          />
        </SettingsGroup>
        <SettingsGroup title={ar.settings.security} hint={ar.pin.noRecovery}>
          <MenuRow
            icon={Lock}
            title={ar.pin.title}
            value={hasPin ? ar.pin.enabled : ar.pin.disabled}
            onPress={() => navigation.navigate(ROUTES.pinForm, {mode: hasPin ? 'change' : 'set'})}
          />
        </SettingsGroup>
        <BackupSettings />
        <DataSettings />
        <View style={styles.about}>
          <Text variant="caption" weight="medium" color="textSecondary" align="center">
            {ar.settings.version(packageJson.version)}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {ar.settings.privacy}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm, paddingBottom: SPACING.xl},
  about: {paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg},
});

import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Logo} from '~components/base/Logo';
import {Notice} from '~components/base/Notice';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {FormScrollView} from '~components/forms/FormScrollView';
import {PickerField} from '~components/forms/PickerField';
import {SubmitButton} from '~components/forms/SubmitButton';
import {TextField} from '~components/forms/TextField';
import {DraftingGrid} from '~components/layout/DraftingGrid';
import {Footer} from '~components/layout/Footer';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {CURRENCY_OPTIONS} from '~components/ledger/options';
import {RestorePreview} from '~components/ledger/RestorePreview';
import {useTheme} from '~contexts/theme';
import {DEFAULT_CURRENCY} from '~domain/ledger';
import {applyNextNumbers, getNextNumberValues} from '~domain/receiptCounters';
import {createSetupFormSchema} from '~domain/schemas/setupForm';
import {useValidatedForm} from '~hooks/forms/useValidatedForm';
import {useBackButton} from '~hooks/ui/useBackButton';
import {useIsKeyboardVisible} from '~hooks/ui/useIsKeyboardVisible';
import {useStartActions} from '~hooks/useSession';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {LockModeFields} from './components/LockModeFields';

const OfficeFields = ({control}) => (
  <>
    <TextField
      control={control}
      name="officeName"
      label={ar.fields.officeName}
      placeholder={ar.setup.officePlaceholder}
      icon={Building}
    />
    <PickerField
      control={control}
      name="currency"
      label={ar.fields.currency}
      icon={Coins}
      options={CURRENCY_OPTIONS}
    />
  </>
);

const getSubtitle = (backup, hasStoredPin) => {
  if (!backup) {
    return ar.setup.subtitle;
  }
  return hasStoredPin ? ar.setup.restoreWithPinSubtitle : ar.setup.restoreSubtitle;
};

/**
 * With `backup`, the office comes from that file. With `hasStoredPin`, the phone's PIN stays. The
 * second button calls `onCancel` if there is one, and `onRestore` otherwise.
 */
export const SetupScreen = ({backup, hasStoredPin, isLedgerLost, onRestore, onCancel}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {saveSetup} = useStartActions();
  const form = useValidatedForm({
    schema: createSetupFormSchema(backup),
    defaultValues: {
      officeName: '',
      currency: DEFAULT_CURRENCY,
      lockMode: hasStoredPin ? 'none' : 'pin',
      pin: '',
      pinConfirmation: '',
      ...getNextNumberValues(backup),
    },
    onSave: values => saveSetup({...values, backup: backup && applyNextNumbers(backup, values)}),
  });
  useBackButton(Boolean(onCancel), onCancel);

  return (
    <Screen>
      <View style={{height: insets.top, backgroundColor: colors.header}}>
        <DraftingGrid isFlipped />
      </View>
      <FormScrollView>
        <HeaderPanel isOverlapped>
          <View style={styles.welcome}>
            <Row gap={SPACING.md}>
              <Logo size={44} />
              <Text role="heading" variant="display" color="onHeader" style={styles.title}>
                {backup ? ar.setup.restoreTitle : ar.setup.title}
              </Text>
            </Row>
            <Text color="onHeaderSecondary">{getSubtitle(backup, hasStoredPin)}</Text>
          </View>
        </HeaderPanel>
        <Section>
          <Card style={styles.fields}>
            {isLedgerLost && <Notice icon={TriangleAlert} message={ar.setup.ledgerLost} />}
            {!backup && <OfficeFields control={form.control} />}
            {hasStoredPin ? (
              <Notice tone="info" icon={Lock} message={ar.setup.pinKept} />
            ) : (
              <LockModeFields control={form.control} />
            )}
            {backup && <RestorePreview backup={backup} control={form.control} />}
          </Card>
        </Section>
      </FormScrollView>
      <Footer>
        <SubmitButton
          form={form}
          variant="accent"
          label={backup ? ar.setup.restoreAndStart : ar.setup.start}
        />
        {!isKeyboardVisible && (
          <Button
            variant="plain"
            style={styles.secondaryAction}
            layout="compact"
            label={onCancel ? ar.common.cancel : ar.setup.haveBackup}
            onPress={onCancel ?? onRestore}
          />
        )}
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  welcome: {gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
  title: {flex: 1},
  fields: {gap: SPACING.md + 2},
  secondaryAction: {marginBottom: -SPACING.md},
});

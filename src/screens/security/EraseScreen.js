import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';

import {Card} from '~components/base/Card';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {FormScreen} from '~components/forms/FormScreen';
import {TextField} from '~components/forms/TextField';
import {createEraseFormSchema} from '~domain/schemas/eraseForm';
import {currentPinFormSchema} from '~domain/schemas/pinForms';
import {useValidatedForm} from '~hooks/forms/useValidatedForm';
import {useHasPin, useLockoutSeconds, usePinProtectedActions} from '~hooks/useLock';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CurrentPinField} from './components/CurrentPinField';
import {ExportFirstActions} from './components/ExportFirstActions';

const eraseWordFormSchema = createEraseFormSchema(ar.erase.confirmationWord);

export const EraseScreen = () => {
  const hasPin = useHasPin();
  const lockoutSeconds = useLockoutSeconds();
  const {eraseData} = usePinProtectedActions();
  const form = useValidatedForm({
    schema: hasPin ? currentPinFormSchema : eraseWordFormSchema,
    defaultValues: {currentPin: '', confirmationWord: ''},
    onSave: eraseData,
  });

  return (
    <FormScreen
      form={form}
      title={ar.erase.title}
      submitLabel={ar.erase.submit}
      submitProps={{variant: 'danger', isDisabled: lockoutSeconds > 0}}>
      <Card>
        <View style={styles.explanation}>
          <IconTile icon={Trash} tone="danger" size={56} isRound />
          <Text role="heading" variant="heading" align="center">
            {ar.erase.heading}
          </Text>
          <Text color="textSecondary" align="center">
            {ar.erase.message}
          </Text>
        </View>
        <ExportFirstActions />
      </Card>
      {hasPin ? (
        <CurrentPinField
          control={form.control}
          label={ar.pin.prompt}
          lockoutSeconds={lockoutSeconds}
        />
      ) : (
        <TextField
          control={form.control}
          name="confirmationWord"
          label={ar.erase.wordPrompt(ar.erase.confirmationWord)}
          autoCorrect={false}
        />
      )}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  explanation: {alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs},
});

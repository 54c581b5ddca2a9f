import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {useToasts} from '~contexts/app';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {DiscardGuard} from './DiscardGuard';
import {FormScrollView} from './FormScrollView';
import {SubmitButton} from './SubmitButton';
import {Button} from '../base/Button';
import {Columns} from '../base/Columns';
import {BackButton} from '../layout/BackButton';
import {Footer} from '../layout/Footer';
import {HeaderButton} from '../layout/HeaderButton';
import {Screen} from '../layout/Screen';
import {TopBar} from '../layout/TopBar';

/**
 * `summary` is pinned above the save button. With `onDelete`, which resolves a `WriteResult`, the
 * bar has a delete button. A form with `getNextValues` has a second save button.
 * Only a form of `useScreenForm` asks before it is left.
 */
export const FormScreen = ({
  form,
  title,
  subtitle,
  summary,
  submitLabel,
  submitProps,
  deleteLabel,
  onDelete,
  children,
}) => {
  const {clearTransientToasts} = useToasts();
  // The previous save's toast would cover this form's fields.
  useEffect(clearTransientToasts, [clearTransientToasts]);

  return (
    <Screen>
      {form.isClosing && <DiscardGuard form={form} />}
      <TopBar title={title} subtitle={subtitle} leading={<BackButton />}>
        {onDelete && (
          <HeaderButton
            label={deleteLabel}
            icon={Trash}
            onPress={() => form.closeAfterWrite(onDelete)}
          />
        )}
      </TopBar>
      {/* Mounting the fields again scrolls to the top and restores their initial focus. */}
      <FormScrollView key={form.resetCount} style={styles.fields}>
        {children}
      </FormScrollView>
      <Footer>
        {summary}
        <Columns>
          <SubmitButton form={form} label={submitLabel} style={styles.button} {...submitProps} />
          {form.submitAndResetForm && (
            <Button
              variant="outline"
              label={ar.common.saveAndAddAnother}
              style={styles.button}
              onPress={form.submitAndResetForm}
            />
          )}
        </Columns>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACING.md + 2, padding: SPACING.lg},
  button: {flexGrow: 1},
});

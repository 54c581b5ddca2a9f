import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {useToasts} from '~contexts/app';
import {SPACING} from '~theme/metrics';

import {FormScrollView} from './FormScrollView';
import {SubmitButton} from './SubmitButton';
import {BackButton} from '../layout/BackButton';
import {Footer} from '../layout/Footer';
import {HeaderButton} from '../layout/HeaderButton';
import {Screen} from '../layout/Screen';
import {TopBar} from '../layout/TopBar';

/**
 * `summary` is pinned above the save button. With `onDelete`, which resolves true once the record
 * is gone, the bar has a delete button.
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
      <TopBar title={title} subtitle={subtitle} leading={<BackButton />}>
        {onDelete && (
          <HeaderButton
            label={deleteLabel}
            icon={Trash}
            onPress={async () => (await onDelete()) && form.close()}
          />
        )}
      </TopBar>
      <FormScrollView style={styles.fields}>{children}</FormScrollView>
      <Footer>
        {summary}
        <SubmitButton form={form} label={submitLabel} {...submitProps} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACING.md + 2, padding: SPACING.lg},
});

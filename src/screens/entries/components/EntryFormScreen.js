import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {FormScreen} from '~components/forms/FormScreen';
import {BackButton} from '~components/layout/BackButton';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {NoProjectsState} from '~components/ledger/NoProjectsState';
import {ROUTES} from '~constants/routeNames';
import {useProjectCount} from '~hooks/useProjects';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

/** The frame of the payment and expense forms. Until a project exists, it asks for one. */
export const EntryFormScreen = ({form, strings, entry, onDelete, children}) => {
  const navigation = useNavigation();
  const title = entry ? strings.editTitle : strings.newTitle;

  if (useProjectCount() === 0) {
    return (
      <Screen>
        <TopBar title={title} leading={<BackButton />} />
        <View style={styles.emptyState}>
          <NoProjectsState
            message={ar.projects.requiredMessage}
            onAdd={() => navigation.replace(ROUTES.projectForm)}
          />
        </View>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={strings.save}
      deleteLabel={strings.delete}
      onDelete={entry && (async () => !(await onDelete(entry)).errorCode)}>
      {children}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  emptyState: {paddingTop: SPACING.lg},
});

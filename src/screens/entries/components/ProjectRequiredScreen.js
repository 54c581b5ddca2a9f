import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {BackButton} from '~components/layout/BackButton';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {NoProjectsState} from '~components/ledger/NoProjectsState';
import {ROUTES} from '~constants/routeNames';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

/** Replaces the payment form until a project exists. */
export const ProjectRequiredScreen = () => {
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar title={ar.payments.newTitle} leading={<BackButton />} />
      <View style={styles.emptyState}>
        <NoProjectsState
          message={ar.payments.projectRequired}
          onAdd={() => navigation.replace(ROUTES.projectForm)}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyState: {paddingTop: SPACING.lg},
});

import {useNavigation} from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {StyleSheet} from 'react-native';

import {Button} from '~components/base/Button';
import {Link} from '~components/base/Link';
import {NoProjectsState} from '~components/ledger/NoProjectsState';
import {ROUTES} from '~constants/routeNames';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

/** The actions offered to an office with no project. */
export const FirstSteps = () => {
  const navigation = useNavigation();
  return (
    <NoProjectsState onAdd={() => navigation.navigate(ROUTES.projectForm)}>
      <Button
        variant="outline"
        icon={FileInput}
        label={ar.projectImport.title}
        onPress={() => navigation.navigate(ROUTES.projectImport)}
      />
      <Link
        icon={ReceiptText}
        label={ar.dashboard.addOfficeExpense}
        style={styles.link}
        onPress={() => navigation.navigate(ROUTES.expenseForm, {projectId: null})}
      />
    </NoProjectsState>
  );
};

const styles = StyleSheet.create({
  link: {marginTop: -SPACING.xs, marginBottom: -SPACING.md},
});

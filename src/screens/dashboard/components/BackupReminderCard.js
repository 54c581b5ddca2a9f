import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {StyleSheet} from 'react-native';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {MenuRow} from '~components/lists/MenuRow';
import {useBackupActions, useIsBackupReminderDue} from '~hooks/useBackup';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const BackupReminderCard = () => {
  const {exportBackup, dismissReminder} = useBackupActions();
  const isReminderDue = useIsBackupReminderDue();

  if (!isReminderDue) {
    return null;
  }
  return (
    <Card style={styles.prompt}>
      <MenuRow
        icon={ShieldAlert}
        tone="info"
        title={ar.dashboard.reminderTitle}
        description={ar.dashboard.reminderMessage}
      />
      <Columns>
        <Button layout="compact" label={ar.dashboard.reminderExport} onPress={exportBackup} />
        <Button
          layout="compact"
          variant="outline"
          label={ar.dashboard.reminderDismiss}
          onPress={dismissReminder}
        />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  prompt: {gap: 2, paddingTop: SPACING.xs + 1},
});

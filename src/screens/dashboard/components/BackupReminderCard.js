import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {IconTile} from '~components/base/IconTile';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {useBackupActions, useIsBackupReminderDue} from '~hooks/useBackup';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const BackupReminderCard = () => {
  const {exportBackup, dismissReminder} = useBackupActions();
  if (!useIsBackupReminderDue()) {
    return null;
  }
  return (
    <Card>
      <Row gap={SPACING.md}>
        <IconTile icon={ShieldAlert} tone="info" />
        <View style={styles.text}>
          <Text weight="bold">{ar.dashboard.reminderTitle}</Text>
          <Text variant="caption" color="textSecondary">
            {ar.dashboard.reminderMessage}
          </Text>
        </View>
      </Row>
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
  text: {flex: 1},
});

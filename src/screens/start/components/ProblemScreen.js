import {ScrollView, StyleSheet} from 'react-native';

import {Logo} from '~components/base/Logo';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyState} from '~components/lists/EmptyState';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

/** Explains why the ledger cannot be shown. `children` are the recovery actions. */
export const ProblemScreen = ({title, message, children}) => {
  useAnnouncement(title);
  return (
    <Screen>
      <TopBar title={ar.appName} leading={<Logo size={36} />} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState drawing="wall" title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl * 2},
});

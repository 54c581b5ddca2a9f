import Info from 'lucide-react-native/icons/info';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Notice} from '~components/base/Notice';
import {Text} from '~components/base/Text';
import {BackButton} from '~components/layout/BackButton';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {useOverlays} from '~contexts/app';
import {useTheme} from '~contexts/theme';
import {formatError} from '~formatting/errors';
import {useEarlierCopies, useEarlierCopyActions} from '~hooks/useEarlierCopies';
import {useLedger} from '~hooks/useLedger';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CopyPreviewSheet} from './components/CopyPreviewSheet';
import {CopyRow} from './components/CopyRow';

export const EarlierCopiesScreen = ({navigation}) => {
  const {colors} = useTheme();
  const currentLedger = useLedger();
  const {copies, isReading, errorCode} = useEarlierCopies();
  const {readCopy, restoreCopy} = useEarlierCopyActions();
  const {showSheet} = useOverlays();

  const previewCopy = async ({id, savedAt}) => {
    const {ledger} = await readCopy(id);
    const sheetProps = {savedAt, ledger, currentLedger, onRestore: restoreCopy};
    if (ledger && (await showSheet(CopyPreviewSheet, sheetProps))) {
      navigation.goBack();
    }
  };

  const renderEmptyState = (title, message) => (
    <EmptyState drawing="wall" title={title} message={message}>
      <Button variant="outline" label={ar.earlierCopies.back} onPress={navigation.goBack} />
    </EmptyState>
  );

  return (
    <Screen>
      <TopBar title={ar.earlierCopies.title} leading={<BackButton />} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          <Notice tone="info" icon={Info} message={ar.earlierCopies.explanation} />
        </View>
        {errorCode && renderEmptyState(ar.earlierCopies.failedTitle, formatError(errorCode))}
        {!isReading &&
          !errorCode &&
          copies.length === 0 &&
          renderEmptyState(ar.earlierCopies.emptyTitle, ar.earlierCopies.emptyMessage)}
        {copies.map((copy, index) => (
          <CopyRow
            key={copy.id}
            copy={copy}
            {...getRowPosition(index, copies)}
            onPress={() => previewCopy(copy)}
          />
        ))}
        {isReading && (
          <View style={styles.progress}>
            <ActivityIndicator color={colors.primary} />
            <Text color="textSecondary">{ar.earlierCopies.reading}</Text>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.lg, paddingBottom: SPACING.xxl * 2},
  explanation: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
  progress: {alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl},
});

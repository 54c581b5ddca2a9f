import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import {ScrollView, StyleSheet} from 'react-native';

import {EmptyState} from '~components/lists/EmptyState';
import {GroupedRow} from '~components/lists/GroupedRow';
import {MenuRow} from '~components/lists/MenuRow';
import {IMPORT_FIELDS, REQUIRED_FIELDS} from '~domain/projectImport/layout';
import {formatFieldList} from '~formatting/projectImport';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const OPTIONAL_FIELDS = IMPORT_FIELDS.filter(field => !REQUIRED_FIELDS.includes(field));

/** What a project list must hold, under the introduction or under the reason it was refused. */
export const ImportGuide = ({errorCode, onShareTemplate, children}) => {
  const strings = ar.projectImport;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {errorCode ? (
        <EmptyState drawing="search" {...strings.problems[errorCode]} />
      ) : (
        <EmptyState drawing="wall" title={strings.introTitle} message={strings.introMessage} />
      )}
      {children}
      <GroupedRow isFirst>
        <MenuRow
          icon={ListChecks}
          tone="info"
          title={strings.requiredColumns}
          description={formatFieldList(REQUIRED_FIELDS)}
        />
      </GroupedRow>
      <GroupedRow>
        <MenuRow
          icon={ListPlus}
          title={strings.optionalColumns}
          description={formatFieldList(OPTIONAL_FIELDS)}
        />
      </GroupedRow>
      <GroupedRow isLast>
        <MenuRow
          icon={FileSpreadsheet}
          tone="success"
          title={strings.shareTemplate}
          description={strings.templateDescription}
          onPress={onShareTemplate}
        />
      </GroupedRow>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.lg},
});

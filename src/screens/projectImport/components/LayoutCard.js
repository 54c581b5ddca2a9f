import Layers from 'lucide-react-native/icons/layers';
import Table from 'lucide-react-native/icons/table-2';

import {GroupedRow} from '~components/lists/GroupedRow';
import {MenuRow} from '~components/lists/MenuRow';
import {isLayoutComplete} from '~domain/projectImport/layout';
import {formatMappedFields} from '~formatting/projectImport';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

/** The worksheet, when the file has several, and the columns, once they are known. */
export const LayoutCard = ({source: {sheets, layout}, onChooseSheet, onChooseColumns}) => {
  const hasSheetRow = sheets.length > 1;
  const hasColumnsRow = isLayoutComplete(layout);
  return (
    <>
      {hasSheetRow && (
        <GroupedRow isFirst isLast={!hasColumnsRow}>
          <MenuRow
            icon={Layers}
            tone="info"
            title={ar.projectImport.sheet}
            description={isolateText(sheets[layout.sheetIndex].name)}
            onPress={onChooseSheet}
          />
        </GroupedRow>
      )}
      {hasColumnsRow && (
        <GroupedRow isFirst={!hasSheetRow} isLast>
          <MenuRow
            icon={Table}
            tone="info"
            title={ar.projectImport.columns}
            description={formatMappedFields(layout.columns)}
            onPress={onChooseColumns}
          />
        </GroupedRow>
      )}
    </>
  );
};

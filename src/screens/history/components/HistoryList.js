import {SubtotalHeading} from '~components/ledger/SubtotalHeading';
import {VirtualList} from '~components/lists/VirtualList';
import {formatMonth} from '~formatting/dates';
import {ar} from '~translations/ar';

import {HistoryRow} from './HistoryRow';

/** A card for each month under its subtotal. `getRowProps(row, index)` adds to a row's props. */
export const HistoryList = ({history: {rows, totalsByMonth}, header, emptyState, getRowProps}) => {
  const renderRow = ({item: row, index}) => {
    const isFirst = rows[index - 1]?.month !== row.month;
    return (
      <>
        {isFirst && (
          <SubtotalHeading
            title={row.month ? formatMonth(row.month) : ar.entryTypes.opening}
            total={totalsByMonth.get(row.month)}
          />
        )}
        <HistoryRow
          row={row}
          isFirst={isFirst}
          isLast={rows[index + 1]?.month !== row.month}
          {...getRowProps?.(row, index)}
        />
      </>
    );
  };

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      header={header}
      ListEmptyComponent={emptyState}
    />
  );
};

import {Amount} from '~components/base/Amount';
import {SectionHeading} from '~components/layout/SectionHeading';
import {VirtualList} from '~components/lists/VirtualList';
import {formatMonth} from '~formatting/dates';
import {ar} from '~translations/ar';

import {HistoryRow} from './HistoryRow';

const MonthHeading = ({month, total}) => (
  <SectionHeading variant="body" title={month ? formatMonth(month) : ar.entryTypes.opening}>
    <Amount amount={total} variant="caption" weight="medium" color="textSecondary" align="end" />
  </SectionHeading>
);

/** A card for each month under its subtotal. `getRowProps(row, index)` adds to a row's props. */
export const HistoryList = ({history: {rows, totalsByMonth}, header, emptyState, getRowProps}) => {
  const renderRow = ({item: row, index}) => {
    const isFirst = rows[index - 1]?.month !== row.month;
    return (
      <>
        {isFirst && <MonthHeading month={row.month} total={totalsByMonth.get(row.month)} />}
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

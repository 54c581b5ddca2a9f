import {getRowPosition} from '~components/lists/GroupedRow';
import {formatMonth} from '~formatting/dates';
import {ar} from '~translations/ar';

// An id is unique only within its collection, so each row's id starts with the kind of record.

const getUpcomingId = ({charge, payment}) =>
  charge ? `${charge.type}:${charge.record.id}` : `upcomingCheque:${payment.id}`;

const listMonthRows = ({month, items, total}) => [
  {type: 'heading', id: `month:${month}`, title: formatMonth(month), total},
  ...items.map((item, index) => ({
    type: 'upcoming',
    id: getUpcomingId(item),
    item,
    ...getRowPosition(index, items),
  })),
];

const buildChequeRow = item => ({type: 'cheque', id: `cheque:${item.payment.id}`, item});

const BOUNCED_HEADING = {type: 'heading', id: 'bounced', title: ar.collections.bouncedCheques};

/** For each tab, the function that lists its rows. */
export const ROW_BUILDERS = {
  due: ({dueList}) => dueList.map(dues => ({type: 'due', id: `client:${dues.client.id}`, dues})),

  upcoming: ({upcoming}) => upcoming.months.flatMap(listMonthRows),

  cheques: ({cheques: {pending, bounced}}) => [
    ...pending.map(buildChequeRow),
    ...(bounced.length > 0 ? [BOUNCED_HEADING] : []),
    ...bounced.map(buildChequeRow),
  ],
};

import {formatDate} from '~formatting/dates';
import {formatAmountWithCurrency} from '~formatting/numbers';
import {ar} from '~translations/ar';

import {createRowBlock, createTextBlock, joinBlocks} from './blocks';
import {
  createAmountCell,
  createBankDetails,
  createCell,
  createDetail,
  createHeadRow,
  createLineRow,
  createNote,
  createPanel,
  createTotalRow,
  getAmountWidth,
  listFigureBlocks,
  listTableBlocks,
} from './commonBlocks';
import {renderPagedDocument, TEXT_WIDTH} from './pagedDocument';

const DESCRIPTION_WIDTH = 400;
// Well under the real width, so that the amount in words gets an extra line and is never truncated.
const WORDS_WIDTH = TEXT_WIDTH / 2;

const createAddressee = clientName => {
  const options = {fontSize: 15, width: TEXT_WIDTH, className: 'strong'};
  const blocks = [createDetail(ar.paymentRequest.addressee, clientName, options)];
  return createRowBlock([{className: 'wide', blocks}]);
};

const listLineBlocks = ({lines, total}) =>
  listTableBlocks({
    top: createHeadRow([
      ['wide', ar.statement.description],
      ['date', ar.fields.dueDate],
      ['amount', ar.fields.amount],
    ]),
    rows: lines.map(({title, projectName, date, amount}) =>
      createLineRow([
        createCell('wide', {text: title, caption: projectName, width: DESCRIPTION_WIDTH}),
        createCell('date', {text: date}),
        createAmountCell(amount),
      ]),
    ),
    bottom: createTotalRow([
      createCell('wide', {text: ar.documents.total}),
      createAmountCell(total),
    ]),
  });

export const renderPaymentRequestHtml = ({settings, fontUrls, today, clientName, request}) =>
  renderPagedDocument({
    settings,
    fontUrls,
    title: ar.paymentRequest.title,
    subtitles: [formatDate(today)],
    clientName,
    amountWidth: getAmountWidth([request.total]),
    blocks: [
      createAddressee(clientName),
      createPanel([
        ...listFigureBlocks({label: ar.paymentRequest.total, amount: request.total}, settings),
        createTextBlock(request.totalInWords, {fontSize: 14, width: WORDS_WIDTH}),
      ]),
      ...listLineBlocks(request),
      joinBlocks([
        request.credit > 0 &&
          createNote(
            ar.reminder.afterCredit(formatAmountWithCurrency(request.credit, settings.currency)),
          ),
        createNote(ar.paymentRequest.closing),
        createBankDetails(settings),
        createNote(ar.paymentRequest.disclaimer, 'secondary centered'),
      ]),
    ],
  });

import {calculateNetVat} from '~domain/report';
import {ar} from '~translations/ar';

/** The VAT to pay or to reclaim, as `{figure, amount}`. Its name gives the sign. */
const getVatBalance = report => {
  const netVat = calculateNetVat(report);
  return {figure: netVat < 0 ? 'refundableVat' : 'netVat', amount: Math.abs(netVat)};
};

/** The `{figure, label, amount}` lines that add up to the net. A deduction is negative. */
export const listSummaryLines = (report, hasVat) =>
  [
    {figure: 'collected', amount: report.collected},
    {figure: 'projectExpenses', amount: -report.projectExpenses},
    report.officeExpenses > 0 && {figure: 'officeExpenses', amount: -report.officeExpenses},
    hasVat && {figure: getVatBalance(report).figure, amount: -calculateNetVat(report)},
  ]
    .filter(Boolean)
    .map(line => ({...line, label: ar.reports.figures[line.figure]}));

export const formatNetLabel = net => (net < 0 ? ar.reports.loss : ar.reports.figures.net);

/** Output VAT, input VAT and their difference, each as `{figure, amount}`. */
export const listVatLines = report => [
  {figure: 'outputVat', amount: report.outputVat},
  {figure: 'inputVat', amount: report.inputVat},
  getVatBalance(report),
];

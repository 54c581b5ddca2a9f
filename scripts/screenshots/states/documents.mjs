import {CLIENT, EXTREME_PROJECT, PAYMENT, scroll} from '../steps.mjs';

export const STATES = {
  receipt: ['sample', ...PAYMENT, 'إصدار سند قبض'],
  'receipt-extreme': ['extreme', ...EXTREME_PROJECT, 'شيك رقم 000123456789', 'إصدار سند قبض'],
  statement: ['sample', ...CLIENT, 'كشف حساب'],
  'statement-extreme': ['extreme', ...EXTREME_PROJECT, 'كشف حساب', scroll(600)],
};

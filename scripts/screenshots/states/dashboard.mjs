import {scroll} from '../steps.mjs';

export const STATES = {
  dashboard: ['sample'],
  'dashboard-chart': ['sample', 'الشهر السابق', scroll(200)],
  'dashboard-latest': ['sample', scroll(900)],
  'dashboard-empty': ['empty'],
  'dashboard-backup-reminder': ['backup-due'],
  'dashboard-extreme': ['extreme'],
  'dashboard-extreme-latest': ['extreme', scroll(420)],
  'dashboard-quarter': ['quarter'],
};

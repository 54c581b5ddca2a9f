export const ROUTES = {
  tabs: 'Tabs',

  dashboard: 'Dashboard',
  projectList: 'ProjectList',
  clientList: 'ClientList',
  settings: 'Settings',

  projectsByStatus: 'ProjectsByStatus',
  projectDetail: 'ProjectDetail',
  uncollectedWork: 'UncollectedWork',
  expenseHistory: 'ExpenseHistory',
  clientDetail: 'ClientDetail',
  categories: 'Categories',

  projectForm: 'ProjectForm',
  paymentForm: 'PaymentForm',
  expenseForm: 'ExpenseForm',
  clientForm: 'ClientForm',
  officeForm: 'OfficeForm',
  pinForm: 'PinForm',
  erase: 'Erase',
  receipt: 'Receipt',
  statement: 'Statement',
};

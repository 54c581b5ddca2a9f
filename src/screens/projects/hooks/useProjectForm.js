import {useState} from 'react';

import {ROUTES} from '~constants/routeNames';
import {useOverlays, useToasts} from '~contexts/app';
import {findOpeningBalance} from '~domain/commands/projects';
import {toAdjustment} from '~domain/contract';
import {formatPlainAmount} from '~domain/money';
import {createProjectFormSchema, getSignedValue} from '~domain/schemas/projectForm';
import {getPaymentVatRate, getVatOverride, resolveVatFields} from '~domain/vat';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useRootNavigation} from '~hooks/ui/useRootNavigation';
import {CANCELLED} from '~hooks/useCommands';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useProjectActions, useProjectDetail} from '~hooks/useProjects';
import {useSettings} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const REPEATED_FIELDS = ['clientId', 'startDate', 'vatRate', 'isVatIncluded'];

const getFormValues = (project, opening, openingVatRate) => ({
  name: project.name ?? '',
  clientId: project.clientId ?? '',
  contractValue: project.id ? formatPlainAmount(project.contractValue) : '',
  isVatIncluded: true,
  openingAmount: opening ? formatPlainAmount(opening.amount) : '',
  openingVat: getVatOverride(opening, openingVatRate),
  startDate: project.startDate,
  location: project.location ?? '',
  progress: String(project.progress ?? 0),
  status: project.status ?? 'active',
  notes: project.notes ?? '',
});

const toProjectFields = (values, savedVatRate) => {
  const {isVatIncluded, openingVat, vatRate, ...fields} = values;
  const {openingAmount} = fields;
  return {
    ...fields,
    ...(vatRate !== undefined && {vatRate}),
    contractValue: getSignedValue(values),
    openingVatFields: resolveVatFields(openingVat, openingAmount, vatRate ?? savedVatRate),
  };
};

/** The project form's state and its save. `account` and `opening` are undefined for a new project. */
export const useProjectForm = ({projectId, clientId}) => {
  // The form compares with the records as they were when it opened, also while it closes.
  const [account] = useState(useProjectDetail(projectId));
  const settings = useSettings();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const {saveProject} = useProjectActions();
  const {showDialog} = useOverlays();
  const {showToast} = useToasts();
  const rootNavigation = useRootNavigation();

  const project = account?.project ?? {clientId, startDate: today, vatRate: settings.vatRate};
  const opening = account && findOpeningBalance(account.payments, projectId);
  const isVatOn = settings.vatRate > 0;
  const savedVatRate = getPaymentVatRate(settings, project, opening);
  const defaultValues = {
    ...getFormValues(project, opening, savedVatRate),
    ...(isVatOn && {vatRate: String(savedVatRate / 100)}),
  };

  const offerAdjustment = ({type, amount}) =>
    showDialog({
      variant: 'question',
      title: ar.contract.changeOfferTitle,
      message: ar.contract.changeOfferMessage(ar.entryTypes[type], formatMoney(amount)),
      confirmLabel: ar.contract.changeOfferAccept,
      cancelLabel: ar.contract.changeOfferDecline,
    });

  const saveValues = async values => {
    const fields = {...toProjectFields(values, savedVatRate), id: projectId};
    if (!account?.payments.length || fields.contractValue === project.contractValue) {
      return saveProject(fields);
    }
    const adjustment = toAdjustment(fields.contractValue - project.contractValue);
    const isAccepted = await offerAdjustment(adjustment);
    if (isAccepted === undefined) {
      return CANCELLED;
    }
    return isAccepted
      ? {...(await saveProject({...fields, contractValue: project.contractValue})), adjustment}
      : saveProject(fields);
  };

  const openNextScreen = ({id, adjustment}) => {
    const params = {projectId: id};
    if (adjustment) {
      rootNavigation.navigate(ROUTES.adjustmentForm, {...params, ...adjustment});
    } else if (!account) {
      rootNavigation.navigate(ROUTES.projectDetail, params);
      showToast({
        message: ar.projects.saved,
        action: {
          label: ar.projects.scheduleOffer,
          onPress: () => rootNavigation.navigate(ROUTES.scheduleForm, params),
        },
      });
    }
  };

  const getNextValues = typedValues => ({
    ...defaultValues,
    ...Object.fromEntries(REPEATED_FIELDS.map(name => [name, typedValues[name]])),
  });

  const form = useScreenForm({
    schema: createProjectFormSchema(today, account),
    defaultValues,
    getNextValues: account ? undefined : getNextValues,
    onSave: saveValues,
    onClosed: openNextScreen,
  });

  return {form, account, opening, isVatOn, savedVatRate};
};

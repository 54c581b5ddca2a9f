import {shallowEqual, useSelector, useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {saveProject} from '~domain/commands/records';
import {
  selectProjectDetail,
  selectProjectList,
  selectProjectOptions,
  selectProjectSummary,
  selectUncollectedList,
} from '~redux/selectors/projects';
import {selectProjects, selectProjectsById} from '~redux/selectors/records';
import {ar} from '~translations/ar';

import {CANCELLED, useCommands} from './useCommands';

export const useProjectCount = () => useSelector(state => selectProjects(state).length);

export const useProject = projectId =>
  useSelector(state => selectProjectsById(state).get(projectId));

export const useProjectList = (query, status) =>
  useSelector(state => selectProjectList(state, query, status));

export const useProjectSummary = projectId =>
  useSelector(state => selectProjectSummary(state, projectId), shallowEqual);

export const useProjectDetail = projectId =>
  useSelector(state => selectProjectDetail(state, projectId));

export const useProjectOptions = () => useSelector(selectProjectOptions);

export const useUncollectedList = () => useSelector(selectUncollectedList);

const hasReceipts = payments => payments.some(payment => payment.receiptNumber);

export const useProjectActions = () => {
  const store = useStore();
  const {saveRecord, confirmDelete} = useCommands();
  const {showDialog} = useOverlays();

  // A receipt names its project's client as the payer.
  const confirmClientChange = ({id, clientId}) => {
    const detail = selectProjectDetail(store.getState(), id);
    const changesPayer = detail && detail.client.id !== clientId && hasReceipts(detail.payments);
    return (
      !changesPayer ||
      showDialog({
        variant: 'warning',
        title: ar.receipt.clientChangeTitle,
        message: ar.receipt.clientChangeMessage,
        confirmLabel: ar.receipt.clientChangeConfirm,
      })
    );
  };

  return {
    saveProject: async fields =>
      (await confirmClientChange(fields))
        ? saveRecord(saveProject, fields, {successMessage: ar.projects.saved})
        : CANCELLED,
    saveStatus: fields =>
      saveRecord(saveProject, fields, {successMessage: ar.projects.statusSaved}),
    deleteProject: ({project, payments, expenses}) => {
      const countMessage = ar.projects.deleteMessage(payments.length, expenses.length);
      return confirmDelete('projects', project.id, {
        prompt: {
          title: ar.common.deleteTitle(project.name),
          message: hasReceipts(payments)
            ? `${countMessage} ${ar.receipt.projectDeleteMessage}`
            : countMessage,
          confirmLabel: ar.projects.delete,
        },
        undoMessage: ar.undo.deletedProject(project.name),
      });
    },
  };
};

import {shallowEqual, useSelector, useStore} from 'react-redux';

import {saveProjectWithOpeningBalance} from '~domain/commands/projects';
import {saveProject} from '~domain/commands/records';
import {formatPercent} from '~formatting/numbers';
import {selectIssuedCounts} from '~redux/selectors/payments';
import {
  selectDuplicateProjectClientName,
  selectProjectDetail,
  selectProjectDue,
  selectProjectList,
  selectProjectOptions,
  selectProjectSummary,
} from '~redux/selectors/projects';
import {selectProjects, selectProjectsById, selectSettings} from '~redux/selectors/records';
import {ar} from '~translations/ar';

import {CANCELLED, useCommands} from './useCommands';
import {hasIssuedReceipts, useIssuedReceiptsPrompt} from './useIssuedReceiptsPrompt';

export const useProjectCount = () => useSelector(state => selectProjects(state).length);

export const useProject = projectId =>
  useSelector(state => selectProjectsById(state).get(projectId));

export const useProjectList = (query, status, sortKey) =>
  useSelector(state => selectProjectList(state, query, status, sortKey));

export const useProjectSummary = projectId =>
  useSelector(state => selectProjectSummary(state, projectId), shallowEqual);

export const useProjectDetail = projectId =>
  useSelector(state => selectProjectDetail(state, projectId));

export const useProjectDue = project =>
  useSelector(state => selectProjectDue(state, project), shallowEqual);

export const useHasVat = project =>
  useSelector(state => selectSettings(state).vatRate > 0 && project.vatRate > 0);

export const useDuplicateProjectClientName = project =>
  useSelector(state => selectDuplicateProjectClientName(state, project));

export const useProjectOptions = () => useSelector(selectProjectOptions);

export const useProjectActions = () => {
  const store = useStore();
  const {saveRecord, confirmDelete} = useCommands();
  const confirmRewrite = useIssuedReceiptsPrompt();

  // A receipt names its project, and the project's client as the payer.
  const confirmReceiptChange = ({id, name, clientId}) => {
    const project = selectProjectsById(store.getState()).get(id);
    if (!project || (project.name === name && project.clientId === clientId)) {
      return true;
    }
    return confirmRewrite(
      {projectId: id},
      project.clientId === clientId
        ? {title: ar.projects.renameTitle, confirmLabel: ar.common.renameConfirm}
        : {title: ar.projects.moveTitle, confirmLabel: ar.projects.moveConfirm},
    );
  };

  return {
    saveProject: async fields =>
      (await confirmReceiptChange(fields))
        ? saveRecord(saveProjectWithOpeningBalance, fields, {successMessage: ar.projects.saved})
        : CANCELLED,
    saveStatus: fields =>
      saveRecord(saveProject, fields, {successMessage: ar.projects.statusSaved}),
    saveProgress: ({id, name}, progress) =>
      saveRecord(
        saveProject,
        {id, progress},
        {undoMessage: ar.projects.progressSaved(name, formatPercent(progress))},
      ),
    deleteProject: account => {
      const {id, name} = account.project;
      const countMessage = ar.projects.deleteMessage(account);
      const issuedCounts = selectIssuedCounts(store.getState(), {projectId: id});
      return confirmDelete('projects', id, {
        prompt: {
          title: ar.common.deleteTitle(name),
          message: hasIssuedReceipts(issuedCounts)
            ? `${countMessage} ${ar.issuedReceipts.deleteMessage(issuedCounts)}`
            : countMessage,
          confirmLabel: ar.projects.delete,
        },
        undoMessage: ar.undo.deletedProject(name),
      });
    },
  };
};

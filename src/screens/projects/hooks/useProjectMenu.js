import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';

import {ADJUSTMENT_APPEARANCE} from '~components/ledger/appearance';
import {ActionSheet} from '~components/sheets/ActionSheet';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {calculateRefundableAmount} from '~domain/contract';
import {ADJUSTMENT_TYPES} from '~domain/ledger';
import {useProjectActions} from '~hooks/useProjects';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

/** Returns the function that opens the sheet of a project's secondary actions. */
export const useProjectMenu = detail => {
  const navigation = useNavigation();
  const {showSheet} = useOverlays();
  const {deleteProject} = useProjectActions();
  const {id: projectId, clientId, name} = detail.project;

  return () =>
    showSheet(ActionSheet, {
      title: isolateText(name),
      actions: [
        {
          icon: FileText,
          tone: 'info',
          title: ar.statement.title,
          description: ar.projects.statementDescription,
          onPress: () => navigation.navigate(ROUTES.statement, {clientId, projectId}),
        },
        ...ADJUSTMENT_TYPES.map(type => ({
          ...ADJUSTMENT_APPEARANCE[type],
          title: ar.entryTypes[type],
          description: ar.contract.descriptions[type],
          onPress: () => navigation.navigate(ROUTES.adjustmentForm, {projectId, type}),
        })),
        detail.totals.paid > 0 && {
          icon: Undo,
          tone: 'warning',
          title: ar.entryTypes.refund,
          description: ar.projects.refundDescription,
          onPress: () =>
            navigation.navigate(ROUTES.refundForm, {
              projectId,
              amount: calculateRefundableAmount(detail.totals) || undefined,
            }),
        },
        {
          icon: Trash,
          tone: 'danger',
          title: ar.projects.delete,
          description: ar.projects.deleteDescription,
          onPress: () => deleteProject(detail),
        },
      ],
    });
};

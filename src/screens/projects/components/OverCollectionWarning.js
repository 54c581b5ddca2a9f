import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Amount} from '~components/base/Amount';
import {Notice} from '~components/base/Notice';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {ar} from '~translations/ar';

import {useBalanceFields} from '../hooks/useBalanceFields';

/** Shows when the typed values cause or increase an over-collection. A new project has no `account`. */
export const OverCollectionWarning = ({control, account, opening}) => {
  const {signedValue, openingAmount} = useBalanceFields(control);
  const remaining = account?.totals.remaining ?? 0;
  const contractChange = signedValue - (account?.project.contractValue ?? 0);
  const paidChange = openingAmount - (opening?.amount ?? 0);
  const nextRemaining = remaining + contractChange - paidChange;
  const isOverCollected = nextRemaining < Math.min(0, remaining);
  useAnnouncement(isOverCollected && ar.projects.overpayment);

  return (
    isOverCollected && (
      <Notice icon={TriangleAlert} message={ar.projects.overpayment}>
        <Amount amount={-nextRemaining} variant="caption" color="warning" align="end" />
      </Notice>
    )
  );
};

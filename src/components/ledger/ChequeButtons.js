import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';

import {ar} from '~translations/ar';

import {Button} from '../base/Button';
import {Columns} from '../base/Columns';

const ICONS_BY_STATUS = {cleared: Check, bounced: Undo, pending: Clock};

/** A button for each status other than `status`. Clearing a pending cheque is the main one. */
export const ChequeButtons = ({status, onChange}) => (
  <Columns>
    {Object.entries(ICONS_BY_STATUS)
      .filter(([nextStatus]) => nextStatus !== status)
      .map(([nextStatus, icon]) => (
        <Button
          key={nextStatus}
          layout="compact"
          variant={status === 'pending' && nextStatus === 'cleared' ? 'primary' : 'outline'}
          icon={icon}
          label={ar.cheques.statusActions[nextStatus]}
          onPress={() => onChange(nextStatus)}
        />
      ))}
  </Columns>
);

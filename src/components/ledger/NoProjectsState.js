import Plus from 'lucide-react-native/icons/plus';

import {ar} from '~translations/ar';

import {Button} from '../base/Button';
import {EmptyState} from '../lists/EmptyState';

/** `children` are secondary actions, under the main one. */
export const NoProjectsState = ({message = ar.projects.emptyMessage, onAdd, children}) => (
  <EmptyState drawing="building" title={ar.projects.emptyTitle} message={message}>
    <Button variant="accent" icon={Plus} label={ar.projects.addFirst} onPress={onAdd} />
    {children}
  </EmptyState>
);

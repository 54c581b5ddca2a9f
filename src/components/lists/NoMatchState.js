import {ar} from '~translations/ar';

import {EmptyState} from './EmptyState';
import {Button} from '../base/Button';

export const NoMatchState = ({message, clearLabel, onClear}) => (
  <EmptyState drawing="search" title={ar.common.noMatchTitle} message={message}>
    <Button variant="outline" label={clearLabel} onPress={onClear} />
  </EmptyState>
);

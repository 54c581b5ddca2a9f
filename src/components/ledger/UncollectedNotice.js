import {ar} from '~translations/ar';

import {Amount} from '../base/Amount';
import {Notice} from '../base/Notice';

export const UncollectedNotice = ({amount}) => (
  <Notice message={ar.totals.uncollected}>
    <Amount amount={amount} variant="caption" color="warning" align="end" />
  </Notice>
);

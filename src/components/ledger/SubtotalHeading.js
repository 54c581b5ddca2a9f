import {Amount} from '../base/Amount';
import {SectionHeading} from '../layout/SectionHeading';

/** Heads a group of entries, such as a month's, with their sum. */
export const SubtotalHeading = ({title, total, variant = 'body'}) => (
  <SectionHeading variant={variant} title={title}>
    <Amount amount={total} variant="caption" weight="medium" color="textSecondary" align="end" />
  </SectionHeading>
);

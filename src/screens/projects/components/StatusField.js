import {useController, useWatch} from 'react-hook-form';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {Field} from '~components/forms/Field';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {PROJECT_STATUSES} from '~domain/ledger';
import {parseProgress} from '~domain/schemas/projectForm';
import {ar} from '~translations/ar';

const STATUS_OPTIONS = PROJECT_STATUSES.map(value => ({
  value,
  label: ar.statuses[value],
  ...STATUS_APPEARANCE[value],
}));

/** Calls `onChange(previousStatus, {status, progress})` after each change. */
export const StatusField = ({control, onChange}) => {
  const {field} = useController({control, name: 'status'});
  const progress = parseProgress(useWatch({control, name: 'progress'}));

  const changeStatus = status => {
    field.onChange(status);
    onChange(field.value, {status, progress});
  };

  return (
    <Field label={ar.fields.status}>
      <SegmentedControl options={STATUS_OPTIONS} value={field.value} onChange={changeStatus} />
    </Field>
  );
};

import {useProjectOptions} from '~hooks/useProjects';
import {ar} from '~translations/ar';

import {OptionChip} from './OptionChip';

/** Filters by one project, or by one of `scopes`, which are keys of `ar.expenseHistory.scopes`. */
export const ProjectChip = ({filters, scopes = [], onChange}) => {
  const projectOptions = useProjectOptions();
  const scopeOptions = scopes.map(scope => ({
    value: scope,
    label: ar.expenseHistory.scopes[scope],
  }));

  const handleChange = value =>
    onChange(
      scopes.includes(value)
        ? {scope: value, projectId: undefined}
        : {scope: undefined, projectId: value},
    );

  return (
    <OptionChip
      title={ar.fields.projectId}
      placeholder={ar.common.allProjects}
      options={[...scopeOptions, ...projectOptions]}
      value={filters.scope ?? filters.projectId}
      onChange={handleChange}
    />
  );
};

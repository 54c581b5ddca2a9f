import Building from 'lucide-react-native/icons/building-2';

import {PickerField} from '~components/forms/PickerField';
import {OFFICE_OPTION_VALUE} from '~domain/schemas/expenseForm';
import {useProjectOptions} from '~hooks/useProjects';
import {ar} from '~translations/ar';

const OFFICE_OPTION = {value: OFFICE_OPTION_VALUE, label: ar.officeExpenses};

export const ProjectField = ({control, hasOfficeOption = false}) => {
  const options = useProjectOptions();
  return (
    <PickerField
      control={control}
      name="projectId"
      label={ar.fields.projectId}
      icon={Building}
      placeholder={ar.projects.choose}
      options={hasOfficeOption ? [OFFICE_OPTION, ...options] : options}
    />
  );
};

import Building from 'lucide-react-native/icons/building-2';

import {PickerField} from '~components/forms/PickerField';
import {useProjectOptions} from '~hooks/useProjects';
import {ar} from '~translations/ar';

export const ProjectField = ({control}) => (
  <PickerField
    control={control}
    name="projectId"
    label={ar.fields.projectId}
    icon={Building}
    placeholder={ar.projects.choose}
    options={useProjectOptions()}
  />
);

import Info from 'lucide-react-native/icons/info';
import {useWatch} from 'react-hook-form';

import {Notice} from '~components/base/Notice';
import {useIsSavingOrSaved} from '~hooks/forms/useIsSavingOrSaved';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useDuplicateProjectClientName} from '~hooks/useProjects';
import {ar} from '~translations/ar';

/** Warns of another project with the typed name. `projectId` is the edited project's. */
export const DuplicateNameNotice = ({control, projectId}) => {
  const [name, clientId] = useWatch({control, name: ['name', 'clientId']});
  const clientName = useDuplicateProjectClientName({id: projectId, name, clientId});
  // Once a new project is saved, it would match its own name.
  const isSavingOrSaved = useIsSavingOrSaved(control);
  const message = Boolean(clientName) && !isSavingOrSaved && ar.projects.duplicateName(clientName);
  useAnnouncement(message);
  return message && <Notice tone="info" icon={Info} message={message} />;
};

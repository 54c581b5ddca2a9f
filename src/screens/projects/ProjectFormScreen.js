import Building from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';

import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {FormScreen} from '~components/forms/FormScreen';
import {TextField} from '~components/forms/TextField';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {canRaiseProgress} from '~domain/commands/projects';
import {formatPlainAmount} from '~domain/money';
import {createProjectFormSchema} from '~domain/schemas/projectForm';
import {formatProgressOffer} from '~formatting/projects';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useRootNavigation} from '~hooks/ui/useRootNavigation';
import {useProject, useProjectActions} from '~hooks/useProjects';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {ClientField} from './components/ClientField';
import {ProgressField} from './components/ProgressField';
import {StatusField} from './components/StatusField';

const getFormValues = (project, clientId, today) => ({
  name: project?.name ?? '',
  clientId: project?.clientId ?? clientId ?? '',
  contractValue: project ? formatPlainAmount(project.contractValue) : '',
  startDate: project?.startDate ?? today,
  location: project?.location ?? '',
  progress: String(project?.progress ?? 0),
  status: project?.status ?? 'active',
  notes: project?.notes ?? '',
});

export const ProjectFormScreen = ({route}) => {
  const {projectId, clientId} = route.params ?? {};
  const project = useProject(projectId);
  const today = useToday();
  const {saveProject} = useProjectActions();
  const {showDialog} = useOverlays();
  const rootNavigation = useRootNavigation();

  const form = useScreenForm({
    schema: createProjectFormSchema(today),
    defaultValues: getFormValues(project, clientId, today),
    onSave: values => saveProject({...values, id: projectId}),
    onClosed: ({id}) =>
      !projectId && rootNavigation.navigate(ROUTES.projectDetail, {projectId: id}),
  });
  const {control} = form;

  const offerFullProgress = async (previousStatus, next) => {
    const isAccepted =
      canRaiseProgress(previousStatus, next) &&
      (await showDialog({
        variant: 'success',
        title: ar.projects.completeTitle,
        message: formatProgressOffer(next.progress),
        confirmLabel: ar.projects.completeAccept,
        cancelLabel: ar.projects.completeDecline,
      }));
    if (isAccepted) {
      form.setChoice('progress', '100');
    }
  };

  return (
    <FormScreen
      form={form}
      title={project ? ar.projects.edit : ar.projects.newTitle}
      submitLabel={ar.projects.save}>
      <TextField
        control={control}
        name="name"
        label={ar.projects.name}
        placeholder={ar.projects.namePlaceholder}
        icon={Building}
        autoFocus={!project}
      />
      <ClientField form={form} />
      <AmountField control={control} name="contractValue" label={ar.fields.contractValue} />
      <DateField control={control} name="startDate" label={ar.fields.startDate} />
      <TextField
        control={control}
        name="location"
        label={ar.fields.location}
        placeholder={ar.projects.locationPlaceholder}
        icon={MapPin}
        isOptional
      />
      <ProgressField form={form} />
      <StatusField control={control} onChange={offerFullProgress} />
      <TextField control={control} name="notes" label={ar.fields.notes} isOptional multiline />
    </FormScreen>
  );
};

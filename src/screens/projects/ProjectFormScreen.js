import Building from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';

import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {FormScreen} from '~components/forms/FormScreen';
import {TextField} from '~components/forms/TextField';
import {useOverlays} from '~contexts/app';
import {canRaiseProgress} from '~domain/progress';
import {formatProgressOffer} from '~formatting/projects';
import {ar} from '~translations/ar';

import {ClientField} from './components/ClientField';
import {ContractVatFields} from './components/ContractVatFields';
import {DuplicateNameNotice} from './components/DuplicateNameNotice';
import {OpeningBalanceField} from './components/OpeningBalanceField';
import {OverCollectionWarning} from './components/OverCollectionWarning';
import {ProgressField} from './components/ProgressField';
import {StatusField} from './components/StatusField';
import {useProjectForm} from './hooks/useProjectForm';

export const ProjectFormScreen = ({route}) => {
  const {form, account, opening, isVatOn, savedVatRate} = useProjectForm(route.params ?? {});
  const {showDialog} = useOverlays();
  const project = account?.project;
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
      form.setFieldValue('progress', '100');
    }
  };

  return (
    <FormScreen
      form={form}
      title={project ? ar.projects.edit : ar.projects.newTitle}
      summary={<OverCollectionWarning control={control} account={account} opening={opening} />}
      submitLabel={ar.projects.save}>
      <TextField
        control={control}
        name="name"
        label={ar.projects.name}
        placeholder={ar.projects.namePlaceholder}
        icon={Building}
        autoFocus={!project}
        footer={<DuplicateNameNotice control={control} projectId={project?.id} />}
      />
      <ClientField form={form} />
      <AmountField
        control={control}
        name="contractValue"
        label={account?.adjustments.length ? ar.projects.signedValue : ar.fields.contractValue}
      />
      {isVatOn && <ContractVatFields form={form} />}
      <OpeningBalanceField control={control} savedVatRate={savedVatRate} />
      <DateField control={control} name="startDate" label={ar.fields.startDate} />
      <TextField
        control={control}
        name="location"
        label={ar.fields.location}
        placeholder={ar.projects.locationPlaceholder}
        icon={MapPin}
        isWrapping
        isOptional
      />
      <ProgressField form={form} savedProgress={project?.progress ?? 0} />
      <StatusField control={control} onChange={offerFullProgress} />
      <TextField control={control} name="notes" label={ar.fields.notes} isOptional multiline />
    </FormScreen>
  );
};

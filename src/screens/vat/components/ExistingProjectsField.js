import Building from 'lucide-react-native/icons/building-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useWatch} from 'react-hook-form';

import {Notice} from '~components/base/Notice';
import {Touchable} from '~components/base/Touchable';
import {Field} from '~components/forms/Field';
import {SelectionBox} from '~components/forms/SelectionBox';
import {useOverlays} from '~contexts/app';
import {parsePercent} from '~domain/percent';
import {formatList} from '~formatting/text';
import {useCountOfPaymentsGainingVat, useProjectOptionsWithoutVat} from '~hooks/useVat';
import {ar} from '~translations/ar';

import {ProjectChoiceSheet} from './ProjectChoiceSheet';

/** Chooses the projects without VAT that take the rate, and shows how many payments that changes. */
export const ExistingProjectsField = ({form}) => {
  const [projectIds, rateText] = useWatch({control: form.control, name: ['projectIds', 'vatRate']});
  const options = useProjectOptionsWithoutVat();
  const rate = parsePercent(rateText) ?? 0;
  const paymentCount = useCountOfPaymentsGainingVat(projectIds, rate);
  const {showSheet} = useOverlays();

  if (options.length === 0) {
    return null;
  }

  const chooseProjects = async () => {
    const chosenIds = await showSheet(ProjectChoiceSheet, {options, initialIds: projectIds});
    if (chosenIds) {
      form.setFieldValue('projectIds', chosenIds);
    }
  };
  const text = projectIds.length > 0 ? ar.counts.projects(projectIds.length) : undefined;

  return (
    <Field label={ar.vat.existingProjects} isOptional>
      <Touchable label={formatList(ar.vat.existingProjects, text)} onPress={chooseProjects}>
        <SelectionBox icon={Building} text={text} placeholder={ar.vat.chooseProjects} />
      </Touchable>
      {projectIds.length > 0 && rate > 0 && (
        <Notice icon={TriangleAlert} message={ar.vat.applyEffect(paymentCount)} />
      )}
    </Field>
  );
};

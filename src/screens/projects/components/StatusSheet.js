import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~components/base/Button';
import {Icon} from '~components/base/Icon';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {SwitchRow} from '~components/forms/SwitchRow';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {createThemedStyles} from '~contexts/theme';
import {PROJECT_STATUSES} from '~domain/ledger';
import {canRaiseProgress} from '~domain/progress';
import {formatProgressOffer} from '~formatting/projects';
import {formatList} from '~formatting/text';
import {waitForPaint} from '~hooks/ui/waitForPaint';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const StatusOption = ({status, isSelected, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={formatList(ar.statuses[status], ar.statusDescriptions[status])}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}>
      <IconTile {...STATUS_APPEARANCE[status]} />
      <View style={styles.text}>
        <Text weight="semibold">{ar.statuses[status]}</Text>
        <Text variant="caption" color="textSecondary">
          {ar.statusDescriptions[status]}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
};

export const StatusSheet = ({project, onSave, onClose}) => {
  const [status, setStatus] = useState(project.status);
  const [isOfferAccepted, setIsOfferAccepted] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const hasOffer = canRaiseProgress(project.status, {status, progress: project.progress});

  const saveStatus = async () => {
    setIsSaving(true);
    await waitForPaint();
    const progress = hasOffer && isOfferAccepted ? 100 : project.progress;
    if (
      status === project.status ||
      !(await onSave({id: project.id, status, progress})).errorCode
    ) {
      onClose();
    }
    setIsSaving(false);
  };

  return (
    <SheetLayout
      title={ar.projects.statusTitle}
      footer={<Button label={ar.common.save} isLoading={isSaving} onPress={saveStatus} />}>
      {PROJECT_STATUSES.map(option => (
        <StatusOption
          key={option}
          status={option}
          isSelected={option === status}
          onPress={() => setStatus(option)}
        />
      ))}
      {hasOffer && (
        <SwitchRow
          label={formatProgressOffer(project.progress)}
          isOn={isOfferAccepted}
          onChange={setIsOfferAccepted}
        />
      )}
    </SheetLayout>
  );
};

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
  },
  selectedOption: {borderColor: colors.primary},
  text: {flex: 1},
}));

import {useState} from 'react';

import {Text} from '~components/base/Text';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {formatPercent} from '~formatting/numbers';
import {ar} from '~translations/ar';

import {ProgressControl} from './ProgressControl';

/** Closes with the chosen progress. */
export const ProgressSheet = ({progress, onClose}) => {
  const [draggedProgress, setDraggedProgress] = useState(null);
  const shownProgress = draggedProgress ?? progress;
  return (
    <SheetLayout title={ar.fields.progress}>
      <Text variant="hero" align="center">
        {formatPercent(shownProgress)}
      </Text>
      <ProgressControl progress={shownProgress} onSlide={setDraggedProgress} onChange={onClose} />
    </SheetLayout>
  );
};

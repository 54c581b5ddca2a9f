import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '~components/base/Icon';
import {Row} from '~components/base/Row';
import {Touchable} from '~components/base/Touchable';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {ProgressLine} from '~components/ledger/ProgressLine';
import {useOverlays} from '~contexts/app';
import {calculateCollectedPercent} from '~domain/totals';
import {useProjectActions} from '~hooks/useProjects';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {ProgressSheet} from './ProgressSheet';
import {ProgressSlider} from './ProgressSlider';

const ICON_SIZE = 16;

/** The progress bar, which saves a drag and opens a sheet on a tap, above the collection bar. */
export const ProjectProgress = ({project, totals}) => {
  const {showSheet} = useOverlays();
  const {saveProgress} = useProjectActions();
  const [unsavedProgress, setUnsavedProgress] = useState(null);
  const progress = unsavedProgress ?? project.progress;

  const changeProgress = async nextProgress => {
    if (nextProgress !== project.progress) {
      setUnsavedProgress(nextProgress);
      await saveProgress(project, nextProgress);
    }
    setUnsavedProgress(null);
  };
  const openSheet = async () =>
    changeProgress((await showSheet(ProgressSheet, {progress})) ?? project.progress);

  return (
    <View style={styles.bars}>
      <Row gap={0}>
        <View style={styles.line}>
          <ProgressLine label={ar.totals.progress} percent={progress}>
            <ProgressSlider
              progress={progress}
              color={STATUS_APPEARANCE[project.status].barColor}
              onSlide={setUnsavedProgress}
              onChange={changeProgress}
              onPress={openSheet}
            />
          </ProgressLine>
        </View>
        <Touchable label={ar.projects.changeProgress} style={styles.edit} onPress={openSheet}>
          <Icon icon={Pencil} color="textSecondary" size={ICON_SIZE} />
        </Touchable>
      </Row>
      {totals.contractValue > 0 && (
        <View style={styles.collection}>
          <ProgressLine
            label={ar.totals.collection}
            percent={calculateCollectedPercent(totals)}
            color={totals.remaining < 0 ? 'danger' : 'success'}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: {marginTop: -SPACING.sm - 2},
  line: {flex: 1},
  edit: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    marginStart: -SPACING.xs,
    marginEnd: -SPACING.md,
  },
  collection: {marginTop: -SPACING.sm, marginEnd: HEIGHTS.touchTarget - SPACING.lg},
});

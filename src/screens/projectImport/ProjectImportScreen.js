import FolderOpen from 'lucide-react-native/icons/folder-open';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {BackButton} from '~components/layout/BackButton';
import {Footer} from '~components/layout/Footer';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {useProjectImport} from '~hooks/useProjectImport';
import {ar} from '~translations/ar';

import {ImportGuide} from './components/ImportGuide';
import {ImportPreview} from './components/ImportPreview';
import {LayoutCard} from './components/LayoutCard';
import {useLayoutSheets} from './hooks/useLayoutSheets';

const EXTENSION_PATTERN = /\.\w+$/;

export const ProjectImportScreen = ({navigation}) => {
  const {source, pickFile, selectSheet, selectColumns, addProjects, shareTemplate} =
    useProjectImport();
  const {chooseSheet, chooseColumns} = useLayoutSheets(source, {selectSheet, selectColumns});
  const strings = ar.projectImport;
  const projectCount = source?.preview?.rows.length;
  const needsColumns = source?.errorCode === 'columns_not_recognized';

  const addAndClose = async () => {
    const {errorCode} = await addProjects();
    if (!errorCode) {
      navigation.goBack();
    }
  };

  const layoutCard = source?.sheets && (
    <LayoutCard source={source} onChooseSheet={chooseSheet} onChooseColumns={chooseColumns} />
  );

  return (
    <Screen>
      <TopBar
        title={strings.title}
        subtitle={source?.fileName?.replace(EXTENSION_PATTERN, '')}
        leading={<BackButton />}
      />
      {source?.preview ? (
        <ImportPreview preview={source.preview}>{layoutCard}</ImportPreview>
      ) : (
        <ImportGuide errorCode={source?.errorCode} onShareTemplate={shareTemplate}>
          {layoutCard}
        </ImportGuide>
      )}
      <Footer>
        <Columns>
          {needsColumns && <Button label={strings.chooseColumns} onPress={chooseColumns} />}
          {projectCount > 0 ? (
            <Button label={strings.add(projectCount)} onPress={addAndClose} />
          ) : (
            <Button
              variant={needsColumns ? 'outline' : 'primary'}
              icon={needsColumns ? undefined : FolderOpen}
              label={source ? strings.chooseOtherFile : strings.chooseFile}
              onPress={pickFile}
            />
          )}
        </Columns>
      </Footer>
    </Screen>
  );
};

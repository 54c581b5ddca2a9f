import Share from 'lucide-react-native/icons/share-2';

import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {Footer} from '~components/layout/Footer';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {ar} from '~translations/ar';

export const DocumentScreen = ({title, onShare, children}) => (
  <Screen>
    <TopBar title={title} leading={<BackButton />} />
    {children}
    <Footer>
      <Button variant="accent" icon={Share} label={ar.documents.share} onPress={onShare} />
    </Footer>
  </Screen>
);

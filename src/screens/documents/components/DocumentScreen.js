import Share from 'lucide-react-native/icons/share-2';

import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {Footer} from '~components/layout/Footer';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {ar} from '~translations/ar';

/** `action` sits in the title bar. Without `onShare`, there is no file to share. */
export const DocumentScreen = ({title, subtitle, action, onShare, children}) => (
  <Screen>
    <TopBar title={title} subtitle={subtitle} leading={<BackButton />}>
      {action}
    </TopBar>
    {children}
    {onShare && (
      <Footer>
        <Button variant="accent" icon={Share} label={ar.documents.share} onPress={onShare} />
      </Footer>
    )}
  </Screen>
);

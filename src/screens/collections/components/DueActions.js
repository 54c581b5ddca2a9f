import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';

import {Icon} from '~components/base/Icon';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {ROUTES} from '~constants/routeNames';
import {createThemedStyles} from '~contexts/theme';
import {formatList} from '~formatting/text';
import {useCallClient} from '~hooks/useClients';
import {useShareReminder} from '~hooks/useCollections';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';
import {ar} from '~translations/ar';

export const DueActions = ({dues}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const shareReminder = useShareReminder();
  const callClient = useCallClient();
  const {client} = dues;
  const openRoute = route => navigation.navigate(route, {clientId: client.id});

  const actions = [
    {title: ar.collections.remind, icon: MessageSquareText, onPress: () => shareReminder(dues)},
    {
      title: ar.collections.request,
      icon: FileText,
      onPress: () => openRoute(ROUTES.paymentRequest),
    },
    client.phone && {title: ar.clients.call, icon: Phone, onPress: () => callClient(client)},
    {title: ar.collections.pay, icon: HandCoins, onPress: () => openRoute(ROUTES.paymentForm)},
  ].filter(Boolean);

  return (
    <Row gap={6}>
      {actions.map(({title, icon, onPress}) => (
        <Touchable
          key={title}
          label={formatList(title, client.name)}
          style={styles.action}
          onPress={onPress}>
          <Icon icon={icon} size={16} />
          <Text variant="caption" weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 1,
    minHeight: HEIGHTS.touchTarget,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));

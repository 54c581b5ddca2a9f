import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Icon} from '~components/base/Icon';
import {Notice} from '~components/base/Notice';
import {Row} from '~components/base/Row';
import {Touchable} from '~components/base/Touchable';
import {ROUTES} from '~constants/routeNames';
import {formatDueTitle} from '~formatting/projects';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useProjectDue} from '~hooks/useProjects';
import {HEIGHTS, SPACING} from '~theme/metrics';

/** The project's part of its client's due amount. It opens the client's payment request. */
export const DueStrip = ({project}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const due = useProjectDue(project);
  if (due.amount === 0) {
    return null;
  }
  const title = formatDueTitle(due);
  const tone = due.daysLate > 0 ? 'danger' : 'warning';

  return (
    <Touchable
      label={formatList(title, formatMoney(due.amount))}
      style={styles.target}
      onPress={() => navigation.navigate(ROUTES.paymentRequest, {clientId: project.clientId})}>
      <Notice tone={tone} message={title}>
        <Row gap={SPACING.xs}>
          <Amount amount={due.amount} variant="caption" color={tone} align="end" />
          <Icon icon={ChevronLeft} color={tone} size={16} />
        </Row>
      </Notice>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: HEIGHTS.touchTarget, justifyContent: 'center', marginVertical: -3},
});

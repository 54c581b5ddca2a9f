import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Link} from '~components/base/Link';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {SectionHeading} from '~components/layout/SectionHeading';
import {ROUTES} from '~constants/routeNames';
import {sortOldestFirst} from '~domain/collections';
import {getContractChange} from '~domain/contract';
import {formatDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useHasVat} from '~hooks/useProjects';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const ValueLine = ({title, date, note, amount, isSigned, onPress}) => {
  const formatMoney = useMoneyFormatter();
  // Non-breaking spaces keep the date whole when the line wraps.
  const heading = formatList(title, formatDate(date).replaceAll(' ', '\u00a0'));
  return (
    <Touchable
      label={formatList(title, formatDate(date), note, formatMoney(amount))}
      onPress={onPress}>
      <Row style={styles.line}>
        <View style={styles.title}>
          <Text color="textSecondary">{heading}</Text>
          {Boolean(note) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {isolateText(note)}
            </Text>
          )}
        </View>
        <Amount amount={amount} isSigned={isSigned} align="end" />
      </Row>
    </Touchable>
  );
};

/** The signed value, each change to it and the current value. A line opens its form. */
export const ContractValueCard = ({account: {project, adjustments, totals}}) => {
  const navigation = useNavigation();
  const hasVat = useHasVat(project);
  const projectId = project.id;

  return (
    <>
      <SectionHeading title={ar.fields.contractValue}>
        <Link
          label={ar.contract.add}
          onPress={() => navigation.navigate(ROUTES.adjustmentForm, {projectId, type: 'addition'})}
        />
      </SectionHeading>
      <Card style={styles.card}>
        <ValueLine
          title={ar.contract.signed}
          date={project.startDate}
          amount={project.contractValue}
          onPress={() => navigation.navigate(ROUTES.projectForm, {projectId})}
        />
        {sortOldestFirst(adjustments).map(adjustment => (
          <ValueLine
            key={adjustment.id}
            title={ar.entryTypes[adjustment.type]}
            date={adjustment.date}
            note={adjustment.note}
            amount={getContractChange(adjustment)}
            isSigned
            onPress={() =>
              navigation.navigate(ROUTES.adjustmentForm, {adjustmentId: adjustment.id})
            }
          />
        ))}
        <Divider />
        <Row accessible style={styles.line}>
          <Text weight="semibold" style={styles.title}>
            {hasVat ? ar.contract.currentWithVat : ar.contract.current}
          </Text>
          <Amount amount={totals.contractValue} align="end" />
        </Row>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 2, marginHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  line: {minHeight: HEIGHTS.touchTarget, paddingVertical: SPACING.xs},
  title: {flex: 1},
});

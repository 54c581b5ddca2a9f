import {StyleSheet, View} from 'react-native';

import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';

import {Amount} from '../base/Amount';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

/** A screen's dominant figure, in its header. `children` sit at the end of the figure's line. */
export const HeroAmount = ({label, amount, isDanger = amount < 0, onPress, children}) => {
  const formatMoney = useMoneyFormatter();
  const figure = (
    <Amount
      amount={amount}
      variant="hero"
      color={isDanger ? 'onHeaderDanger' : 'onHeader'}
      symbolColor={isDanger ? 'onHeaderDanger' : 'onHeaderSecondary'}
    />
  );
  return (
    <View>
      <Text variant="caption" color="onHeaderSecondary">
        {label}
      </Text>
      <Row>
        {onPress ? (
          <Touchable
            label={formatList(label, formatMoney(amount))}
            style={styles.amount}
            onPress={onPress}>
            {figure}
          </Touchable>
        ) : (
          <View style={styles.amount}>{figure}</View>
        )}
        {children}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  amount: {flex: 1},
});

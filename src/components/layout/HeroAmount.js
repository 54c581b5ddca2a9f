import {StyleSheet, View} from 'react-native';

import {Amount} from '../base/Amount';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** A screen's dominant figure, in its header. `children` sit at the end of the figure's line. */
export const HeroAmount = ({label, amount, children}) => (
  <View>
    <Text variant="caption" color="onHeaderSecondary">
      {label}
    </Text>
    <Row>
      <View style={styles.amount}>
        <Amount
          amount={amount}
          variant="hero"
          color={amount < 0 ? 'onHeaderDanger' : 'onHeader'}
          symbolColor={amount < 0 ? 'onHeaderDanger' : 'onHeaderSecondary'}
        />
      </View>
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  amount: {flex: 1},
});

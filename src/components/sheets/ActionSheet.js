import {Fragment} from 'react';
import {View} from 'react-native';

import {Divider} from '../base/Divider';
import {MenuRow} from '../lists/MenuRow';
import {SheetLayout} from '../overlays/SheetLayout';

/** Each action is a MenuRow's props, or falsy to be left out. It runs as the sheet closes. */
export const ActionSheet = ({title, actions, onClose}) => {
  const runAction = action => {
    onClose();
    action.onPress();
  };
  return (
    <SheetLayout title={title}>
      <View>
        {actions.filter(Boolean).map((action, index) => (
          <Fragment key={action.title}>
            {index > 0 && <Divider />}
            <MenuRow {...action} onPress={() => runAction(action)} />
          </Fragment>
        ))}
      </View>
    </SheetLayout>
  );
};

import {useCallback, useRef} from 'react';
import {ScrollView, View} from 'react-native';

import {FieldScrollContext} from '~hooks/forms/useFormField';
import {SPACING} from '~theme/metrics';

/** Lets its fields scroll themselves into view, through `FieldScrollContext`. */
export const FormScrollView = ({style, children}) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToField = useCallback(
    fieldView =>
      fieldView?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - SPACING.lg)}),
      ),
    [],
  );

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={style}>
        <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
};

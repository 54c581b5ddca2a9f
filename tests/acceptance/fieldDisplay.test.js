import {StyleSheet} from 'react-native';

import {getLabel, queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';

test("the project field names the project's client beside it", async () => {
  await renderApp();

  await press('إضافة دفعة');

  expect(getLabel('المشروع')).toBe('المشروع، فيلا الياسمين، مكتب الريان');
});

test('text is padded for Arabic marks without changing its layout size', async () => {
  await renderApp();
  await press('إضافة دفعة');

  const style = StyleSheet.flatten(queryText('دفعة جديدة').props.style);

  expect(style.paddingVertical).toBeGreaterThanOrEqual(style.fontSize * 0.2);
  expect(style.marginVertical).toBe(-style.paddingVertical);
});

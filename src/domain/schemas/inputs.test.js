import * as v from 'valibot';

import {createNameSchema} from './fields';
import {createNameInputSchema} from './inputs';

const storedNameSchema = createNameSchema(80);
const typedNameSchema = createNameInputSchema(storedNameSchema);

const INVISIBLE_NAMES = ['ـــ', '\u3164', '\u00ad', '\u2800', '\u064e \u0640', '\ufe0f'];

test.each(INVISIBLE_NAMES)('a typed name of only %j is refused as missing', name => {
  expect(v.safeParse(typedNameSchema, name).issues[0].message).toBe('required');
});

test.each(INVISIBLE_NAMES)('a stored name of only %j stays valid', name => {
  expect(v.is(storedNameSchema, name)).toBe(true);
});

test.each(['أحمـــد', '7', 'B', '🏠'])('the typed name %j is kept', name => {
  expect(v.parse(typedNameSchema, name)).toBe(name);
});

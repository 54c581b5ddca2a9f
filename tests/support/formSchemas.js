import * as v from 'valibot';

/** Parses `validInput` with `changes`: `readForm` gives the output, `readIssue` the first issue. */
export const createFormParser = (schema, validInput) => ({
  readForm: changes => v.parse(schema, {...validInput, ...changes}),
  readIssue: changes => {
    const [issue] = v.safeParse(schema, {...validInput, ...changes}).issues;
    return [v.getDotPath(issue), issue.message];
  },
});

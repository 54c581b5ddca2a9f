import * as v from 'valibot';

import {RECORD_SCHEMAS} from './records';
import {isCategoryNameTaken} from '../commands/categories';

export const createCategoryFormSchema = (categories, categoryId) =>
  v.object({
    name: v.pipe(
      RECORD_SCHEMAS.expenseCategories.entries.name,
      v.check(name => !isCategoryNameTaken(categories, name, categoryId), 'duplicate_category'),
    ),
  });

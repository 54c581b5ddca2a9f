import * as v from 'valibot';

import {createNameInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';
import {isCategoryNameTaken} from '../commands/categories';

const categoryFields = RECORD_SCHEMAS.expenseCategories.entries;

export const createCategoryFormSchema = (categories, categoryId) =>
  v.object({
    name: v.pipe(
      createNameInputSchema(categoryFields.name),
      v.check(name => !isCategoryNameTaken(categories, name, categoryId), 'duplicate_category'),
    ),
    icon: categoryFields.icon,
  });

import Tag from 'lucide-react-native/icons/tag';

import {createCategoryFormSchema} from '~domain/schemas/categoryForm';
import {useCategories} from '~hooks/useCategories';
import {ar} from '~translations/ar';

import {FormSheet} from './FormSheet';
import {TextField} from '../forms/TextField';

/** Adds a category, or renames `category`. */
export const CategorySheet = ({category, onSave, ...sheetProps}) => (
  <FormSheet
    {...sheetProps}
    title={category ? ar.categories.renameTitle : ar.categories.newTitle}
    submitLabel={ar.categories.save}
    schema={createCategoryFormSchema(useCategories(), category?.id)}
    defaultValues={{name: category?.name ?? ''}}
    onSave={values => onSave({...values, id: category?.id})}
    renderFields={({control, submit}) => (
      <TextField
        control={control}
        name="name"
        label={ar.categories.name}
        icon={Tag}
        autoFocus
        onSubmitEditing={submit}
      />
    )}
  />
);

import Tag from 'lucide-react-native/icons/tag';

import {createCategoryFormSchema} from '~domain/schemas/categoryForm';
import {useCategories} from '~hooks/useCategories';
import {ar} from '~translations/ar';

import {FormSheet} from './FormSheet';
import {TextField} from '../forms/TextField';
import {CategoryIconField} from '../ledger/CategoryIconField';

/** Adds a category, or edits `category`. */
export const CategorySheet = ({category, onSave, ...sheetProps}) => {
  const categories = useCategories();

  return (
    <FormSheet
      {...sheetProps}
      title={category ? ar.categories.editTitle : ar.categories.newTitle}
      submitLabel={ar.categories.save}
      schema={createCategoryFormSchema(categories, category?.id)}
      defaultValues={{name: category?.name ?? '', icon: category?.icon ?? null}}
      onSave={({name, icon}) => onSave({id: category?.id, name, ...(icon && {icon})})}
      renderFields={form => (
        <>
          <TextField
            control={form.control}
            name="name"
            label={ar.categories.name}
            icon={Tag}
            autoFocus={!category}
            onSubmitEditing={form.submitForm}
          />
          <CategoryIconField form={form} />
        </>
      )}
    />
  );
};

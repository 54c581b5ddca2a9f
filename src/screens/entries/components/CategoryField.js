import Tag from 'lucide-react-native/icons/tag';
import {useWatch} from 'react-hook-form';

import {Chip} from '~components/base/Chip';
import {ChipGroup} from '~components/base/ChipGroup';
import {PickerField} from '~components/forms/PickerField';
import {getCategoryIcon} from '~components/ledger/categoryIcons';
import {CategorySheet} from '~components/sheets/CategorySheet';
import {useOverlays} from '~contexts/app';
import {useCategory, useCategoryActions, useCategoryOptions} from '~hooks/useCategories';
import {ar} from '~translations/ar';

const CHIP_COUNT = 3;

/** The most used categories are one tap away; the picker has them all. */
export const CategoryField = ({form}) => {
  const categoryId = useWatch({control: form.control, name: 'categoryId'});
  const category = useCategory(categoryId);
  const options = useCategoryOptions();
  const {saveCategory} = useCategoryActions();
  const {showSheet} = useOverlays();

  const addCategory = async () => {
    const id = await showSheet(CategorySheet, {onSave: saveCategory});
    if (id) {
      form.setFieldValue('categoryId', id);
    }
  };

  return (
    <PickerField
      control={form.control}
      name="categoryId"
      label={ar.fields.categoryId}
      icon={category ? getCategoryIcon(category) : Tag}
      placeholder={options.length > 0 ? ar.categories.choose : ar.categories.noneYet}
      options={options}
      addLabel={ar.categories.newTitle}
      onAdd={addCategory}
      footer={
        <ChipGroup>
          {options.slice(0, CHIP_COUNT).map(({value, label}) => (
            <Chip
              key={value}
              title={label}
              isSelected={value === categoryId}
              onPress={() => form.setFieldValue('categoryId', value)}
            />
          ))}
        </ChipGroup>
      }
    />
  );
};

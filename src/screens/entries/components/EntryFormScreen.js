import {FormScreen} from '~components/forms/FormScreen';

/** The frame of the payment, refund and expense forms. `entry` is undefined for a new one. */
export const EntryFormScreen = ({strings, entry, onDelete, ...screenProps}) => (
  <FormScreen
    {...screenProps}
    title={entry ? strings.editTitle : strings.newTitle}
    submitLabel={strings.save}
    deleteLabel={strings.delete}
    onDelete={entry && (() => onDelete(entry))}
  />
);

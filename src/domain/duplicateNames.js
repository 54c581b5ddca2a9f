import {groupBy} from './collections';

/**
 * Maps each item's id to the details that distinguish it from the items of the same `getName`: those of
 * `listDetails` that differ within the group, then its position in the group if they are not
 * enough. An item with a unique name is left out.
 */
export const findDistinguishingDetails = (items, getName, listDetails) => {
  const detailsById = new Map();
  const groups = groupBy(items, getName);
  [...groups.values()]
    .filter(group => group.length > 1)
    .forEach(group => {
      const rows = group.map(listDetails);
      const isVarying = rows[0].map((detail, column) => rows.some(row => row[column] !== detail));
      const varyingRows = rows.map(row => row.filter((_detail, column) => isVarying[column]));
      const areDistinct = new Set(varyingRows.map(String)).size === group.length;
      group.forEach(({id}, index) =>
        detailsById.set(
          id,
          areDistinct ? varyingRows[index] : [...varyingRows[index], `(${index + 1})`],
        ),
      );
    });
  return detailsById;
};

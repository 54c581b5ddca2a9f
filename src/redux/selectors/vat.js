import {createSelector} from '@reduxjs/toolkit';

import {selectProjectOptions} from './projects';
import {selectProjectsById} from './records';

/** The options of the projects to which VAT can still be applied. */
export const selectProjectOptionsWithoutVat = createSelector(
  [selectProjectOptions, selectProjectsById],
  (options, projectsById) => options.filter(({value}) => !projectsById.get(value).vatRate),
);

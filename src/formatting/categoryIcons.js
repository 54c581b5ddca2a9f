import {normalizeSearchText} from '~domain/search';
import {ar} from '~translations/ar';

const DEFAULT_ICON_NAME = 'receipt';

/** The values of a category's `icon`. */
export const CATEGORY_ICON_NAMES = Object.keys(ar.categories.icons);

const KEYWORDS = CATEGORY_ICON_NAMES.flatMap(iconName =>
  ar.categories.icons[iconName].keywords.map(keyword => ({
    iconName,
    keyword: normalizeSearchText(keyword),
  })),
);

/** The keyword that comes first in the name decides, as that word is the head of the phrase. */
const suggestIconName = name =>
  normalizeSearchText(name)
    .split(' ')
    .map(word => KEYWORDS.find(({keyword}) => word.includes(keyword)))
    .find(Boolean)?.iconName ?? DEFAULT_ICON_NAME;

/** The icon that the user chose, or else the one that fits the category's name. */
export const getCategoryIconName = ({icon, name}) =>
  CATEGORY_ICON_NAMES.includes(icon) ? icon : suggestIconName(name);

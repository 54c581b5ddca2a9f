// iOS does not repeat a table's header when it prints, so a document splits its own rows and gives
// each page its own table. Heights are cautious estimates in CSS pixels: a page that still
// overflows only continues on the next sheet.
const PAGE_HEIGHT = 860;

/** Splits `rows` into at least one page, of which the first starts `headingHeight` down. */
export const splitIntoPages = (rows, estimateHeight, headingHeight) => {
  const pages = [[]];
  let usedHeight = headingHeight;
  rows.forEach((row, index) => {
    const height = estimateHeight(row, index);
    if (usedHeight + height > PAGE_HEIGHT) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1).push(row);
    usedHeight += height;
  });
  return pages;
};

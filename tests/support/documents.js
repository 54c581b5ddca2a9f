import {press} from './user';

export const shareDocument = async platform => {
  await press('مشاركة الملف');
  return platform.shareSheet.sharedItems.at(-1);
};

export const splitPages = markup => markup.split(/<section\s+class="page"[^>]*>/).slice(1);

/** The text without tags or direction marks. */
export const stripMarkup = markup =>
  markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Shares the PDF, and resolves the text of each of its pages. */
export const sharePages = async platform =>
  splitPages((await shareDocument(platform)).text).map(stripMarkup);

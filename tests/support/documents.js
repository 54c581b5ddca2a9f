import {press} from './user';

export const shareDocument = async platform => {
  await press('مشاركة الملف');
  return platform.shareSheet.sharedItems.at(-1);
};

/** The text of each page of the shared PDF, without markup or direction marks. */
export const sharePages = async platform => {
  const {text} = await shareDocument(platform);
  return text
    .split(/<section\s+class="page"[^>]*>/)
    .slice(1)
    .map(page =>
      page
        .replace(/<[^>]*>/g, ' ')
        .replace(/[\u2066-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    );
};

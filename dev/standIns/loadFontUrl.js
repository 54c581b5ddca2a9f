const FONT_URLS = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
});

export const loadFontUrl = postScriptName =>
  FONT_URLS[`../../assets/fonts/${postScriptName}.ttf`]();

const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, which is also its `fontFamily` on a phone. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS).map(([filePath, url]) => {
    const family = filePath.replace(/^.*\/|\.ttf$/g, '');
    // Covering every weight prevents the browser from synthesizing bold.
    return new FontFace(family, `url(${url})`, { weight: '1 1000' }).load();
  });
  for (const font of await Promise.all(fonts)) document.fonts.add(font);
}

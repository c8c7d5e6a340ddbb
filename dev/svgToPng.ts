const PHONE_DENSITY = 3;

const fonts = import.meta.glob<string>('../assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
});

/** An SVG drawn as an image cannot use the page's fonts, so it carries its own. */
async function embeddedFonts(): Promise<Element> {
  const faces = Object.entries(fonts).map(async ([path, load]) => {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    return `@font-face { font-family: "${family}"; src: url(${await load()}); }`;
  });
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  style.textContent = (await Promise.all(faces)).join('\n');
  return style;
}

/** A PNG data URL of an `<svg>` on the page, as sharp as a phone would make it. */
export async function pngOf(svg: Element): Promise<string> {
  const standalone = svg.cloneNode(true);
  standalone.appendChild(await embeddedFonts());
  const markup = new XMLSerializer().serializeToString(standalone);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = image.width * PHONE_DENSITY;
  canvas.height = image.height * PHONE_DENSITY;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL();
}

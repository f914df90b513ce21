const FONT_SCALE = 1.3;

/** Imitates the phone's 130% text size for the text that is on screen now. Icons have no line height, and keep their size. */
export function enlargeText(page) {
  return page
    .locator(':is([style*="line-height"], input[style*="font-size"]):not([data-default-size])')
    .evaluateAll((elements, fontScale) => {
      for (const { dataset, style } of elements) {
        dataset.defaultSize = JSON.stringify({ fontSize: style.fontSize, lineHeight: style.lineHeight });
        style.fontSize = `calc(${style.fontSize} * ${fontScale})`;
        if (style.lineHeight) style.lineHeight = `calc(${style.lineHeight} * ${fontScale})`;
      }
    }, FONT_SCALE);
}

export function restoreTextSize(page) {
  return page.locator('[data-default-size]').evaluateAll((elements) => {
    for (const { dataset, style } of elements) {
      Object.assign(style, JSON.parse(dataset.defaultSize));
      delete dataset.defaultSize;
    }
  });
}

/** Imitates the phone's 130% text size for the text that is on screen now. Icons have no line height, and keep their size. */
export function enlargeText(page) {
  return page.locator('[style*="line-height"]:not([data-enlarged])').evaluateAll((elements) => {
    for (const { dataset, style } of elements) {
      dataset.enlarged = 'true';
      style.fontSize = `${parseFloat(style.fontSize) * 1.3}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * 1.3}px`;
    }
  });
}

const FONT_SCALE = 1.3;
const MAX_SIZE_PX = 80;
// The preview ignores `maxFontSizeMultiplier`, so this rule repeats the limit of the tab bar's labels.
const TAB_LABEL_RULE = '[role=tab] > [style*="font-size: 11px"][dir] { font-size: 12.1px !important; }';

/** Icons have no line height, and keep their size. */
function buildScaleRules(sizePx) {
  const scaledSize = `${sizePx * FONT_SCALE}px !important`;
  return `
    :where(input, [style*="line-height"])[style*="font-size: ${sizePx}px"] { font-size: ${scaledSize}; }
    [style*="line-height: ${sizePx}px"] { line-height: ${scaledSize}; }`;
}

/** Imitates the phone's 130% text size until the page reloads. Resolves with the handle of its style element. */
export function enlargeText(page) {
  const rules = Array.from({ length: MAX_SIZE_PX }, (value, index) => buildScaleRules(index + 1));
  return page.addStyleTag({ content: [...rules, TAB_LABEL_RULE].join('\n') });
}

import { translateText } from './index.js';

/** "18 km north of Ermelo" or "Near Ermelo" */
export function formatLocationDescription(language, description) {
  return translateText(language, `locations.${description.direction}`, description);
}

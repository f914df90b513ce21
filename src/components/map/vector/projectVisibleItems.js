/** The items whose `lat` and `lng` are inside `bounds`, each with its `x` and `y` in whole pixels. */
export function projectVisibleItems(items, projection, { west, south, east, north }) {
  return items
    .filter(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north)
    .map((item) => {
      const [x, y] = projection([item.lng, item.lat]);
      return { ...item, x: Math.round(x), y: Math.round(y) };
    });
}

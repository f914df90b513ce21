/** A line is `{ id, kind, positions }`, where `kind` is a key of this table. `color` is a name in the palette. */
export const LINE_STYLES = {
  route: { color: 'mapRoute', width: 3 },
  estimate: { color: 'mapRoute', width: 4, dashPattern: [10, 8] },
  breadcrumb: { color: 'mapBreadcrumb', width: 5 },
};

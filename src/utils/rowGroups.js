/**
 * Flattens groups for a virtualised list. Each row is `{ id, item, frame }`, where `frame` holds GroupedRow's props.
 * @param {{ title?: string, items: { id: string }[] }[]} groups
 */
export function flattenGroups(groups) {
  return groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      id: item.id,
      item,
      frame: { title, isFirst: index === 0, isLast: index === items.length - 1 },
    })),
  );
}

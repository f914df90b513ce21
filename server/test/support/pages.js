/** Follows `nextCursor` through a list and returns the items of all its pages. */
export async function fetchAllPages(user, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../hooks/useSession';
import { useInvitations, useUsers } from '../../hooks/useUsers';
import { flattenGroups } from '../../utils/rowGroups';

/**
 * The `list` of the People screen. Each group is paged separately, so that the staff group is reachable below thousands
 * of drivers: a group with another page ends in an item that holds its `pagedList`.
 */
export function useUserRows(query) {
  const { t } = useTranslation();
  const staffGroupName = useIsAdmin() ? 'transporters' : 'staff';
  const listsByGroup = {
    invited: useInvitations({ query }),
    drivers: useUsers({ role: 'driver', query }),
    [staffGroupName]: useUsers({ role: 'transporter', query }),
    admins: useUsers({ role: 'admin', query }),
  };
  const lists = Object.values(listsByGroup);

  function buildGroup([name, list]) {
    const items = list.hasNextPage ? [...list.items, { id: name, pagedList: list }] : list.items;
    return { title: t(`users.group.${name}`), items };
  }

  const isLoaded = lists.every((list) => list.items);
  return {
    items: isLoaded ? flattenGroups(Object.entries(listsByGroup).map(buildGroup)) : undefined,
    error: lists.find((list) => list.error)?.error,
    staleSince: lists.find((list) => list.staleSince)?.staleSince,
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
  };
}

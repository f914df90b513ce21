/** A mutation's `onError`. The mutation settles after the refetch, so the conflict shows the colleague's values. */
export async function refetchAfterConflict(queryClient, queryKey, error) {
  if (error.code === 'edit_conflict') await queryClient.refetchQueries({ queryKey });
}

import { useTranslation } from 'react-i18next';
import { Button } from './ui';

/** Loads the next page of a `list` that has other content below it. `list` comes from usePagedQuery. */
export default function ShowMoreButton({ list }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      size="medium"
      icon="chevron-down"
      label={t('common.showMore')}
      isLoading={list.isLoadingNextPage}
      onPress={list.loadNextPage}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsDriver } from '../../hooks/useSession';
import ListCard from '../ListCard';
import { Button } from '../ui';
import DocumentLinkRow from './DocumentLinkRow';

/** The documents of one job or driver. `owner` is its `{ id, name }`, which presets the staff's upload form. */
export default function DocumentsCard({ list, scope, owner, emptyText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useIsDriver();

  const addButton = !isDriver && (
    <Button
      variant="link"
      size="inline"
      label={t('common.add')}
      aria-label={t('documents.add')}
      onPress={() => navigation.navigate('AddDocument', { draft: { scope, owner } })}
    />
  );

  return (
    <ListCard
      title={t('tabs.Documents')}
      action={addButton}
      list={list}
      emptyText={emptyText}
      renderRow={(document) => <DocumentLinkRow key={document.id} document={document} />}
    />
  );
}

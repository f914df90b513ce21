import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow } from '../../components/ui';
import { useUnsentWork } from '../../hooks/useUnsentWork';

export default function UnsentWorkRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { description } = useUnsentWork();

  return (
    <ItemRow
      leading={
        description ? (
          <IconTile icon="cloud-upload-outline" tone="warning" />
        ) : (
          <IconTile icon="cloud-done-outline" />
        )
      }
      title={t('queue.title')}
      subtitle={description || t('queue.empty.title')}
      onPress={() => navigation.navigate('UnsentItems')}
    />
  );
}

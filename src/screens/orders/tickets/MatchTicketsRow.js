import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';

export default function MatchTicketsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="checkmark-done" />}
        title={t('tickets.title')}
        subtitle={t('tickets.hint')}
        onPress={() => navigation.navigate('MatchTickets')}
      />
    </RowGroup>
  );
}

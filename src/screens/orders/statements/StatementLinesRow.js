import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';

/** Opens the loads of a draft or a statement. */
export default function StatementLinesRow({ figures }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, transporterId, transporterName, endDate, currency, currencySymbol, loadCount } = figures;
  const params = { statementId: id, transporterId, transporterName, endDate, currency, currencySymbol };

  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="list" />}
        title={t('reports.allLoads', { count: loadCount })}
        subtitle={t('statements.linesHint')}
        onPress={() => navigation.navigate('StatementLines', params)}
      />
    </RowGroup>
  );
}

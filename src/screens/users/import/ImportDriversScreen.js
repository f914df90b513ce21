import { useTranslation } from 'react-i18next';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SpreadsheetStatus from '../../../components/spreadsheets/SpreadsheetStatus';
import { Button, EmptyState } from '../../../components/ui';
import ImportPreview from './ImportPreview';
import { useDriverListPreview, useSampleDriverList } from './useDriverImport';

function FileChoice({ header, spreadsheet }) {
  const { t } = useTranslation();
  const { shareExport, isExporting } = useSampleDriverList();

  const footer = (
    <>
      <SpreadsheetStatus spreadsheet={spreadsheet} />
      {!spreadsheet.error && <OfflineNotice />}
      <Button
        icon="document-attach"
        label={t('spreadsheets.chooseFile')}
        isDisabled={spreadsheet.isReading}
        onPress={spreadsheet.pickFile}
      />
    </>
  );

  return (
    <Screen header={header} banners={null} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon="people-outline"
          title={t('driverImport.intro.title')}
          message={t('driverImport.intro.message')}
          action={{
            variant: 'secondary',
            icon: 'share-outline',
            label: t('driverImport.shareSample'),
            isLoading: isExporting,
            onPress: shareExport,
          }}
        />
      </ScrollBody>
    </Screen>
  );
}

export default function ImportDriversScreen() {
  const { t } = useTranslation();
  const spreadsheet = useDriverListPreview();
  const header = <NavigationBar isForm title={t('driverImport.title')} subtitle={spreadsheet.fileName} />;
  const Step = spreadsheet.preview ? ImportPreview : FileChoice;
  return <Step header={header} spreadsheet={spreadsheet} />;
}

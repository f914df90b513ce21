import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SpreadsheetStatus from '../../../components/spreadsheets/SpreadsheetStatus';
import { Button, IconTile, ItemRow, Notice, RowGroup, Sheet } from '../../../components/ui';
import { joinDetails } from '../../../utils/text';
import FormSection from '../../jobs/form/FormSection';
import PeriodFields from '../../reports/PeriodFields';

const SITE_ICONS = {
  weighbridge_bill: 'arrow-up-circle-outline',
  offloading_receipt: 'arrow-down-circle-outline',
};

/** Chooses the site, the period and the file. */
export default function MatchSetup({ sites, selection, spreadsheet, onSelectSite, onChangePeriod }) {
  const { t } = useTranslation();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const [isPeriodValid, setIsPeriodValid] = useState(true);
  const { startDate, endDate } = selection;
  const isSelected = ({ type, siteName }) => type === selection.type && siteName === selection.siteName;

  function getSiteRowProps({ type, siteName, pendingCount }) {
    return {
      leading: <IconTile icon={SITE_ICONS[type]} />,
      title: siteName,
      subtitle: joinDetails(
        t(`tickets.type.${type}`),
        pendingCount > 0 && t('tickets.pendingCount', { pendingCount }),
      ),
    };
  }

  function selectSite(site) {
    setIsChoosingSite(false);
    if (!isSelected(site)) onSelectSite(site);
  }

  function changePeriod(period) {
    setIsPeriodValid(true);
    onChangePeriod(period);
  }

  const footer = (
    <>
      <SpreadsheetStatus spreadsheet={spreadsheet} />
      <Button
        icon="document-attach-outline"
        label={t('tickets.chooseFile')}
        isDisabled={!isPeriodValid || spreadsheet.isReading}
        onPress={spreadsheet.pickFile}
      />
    </>
  );

  return (
    <Screen header={<NavigationBar isForm title={t('tickets.title')} />} footer={footer}>
      <ScrollBody pointerEvents={spreadsheet.isReading ? 'none' : 'auto'}>
        <FormSection title={t('tickets.site')}>
          <RowGroup>
            <ItemRow
              {...getSiteRowProps(sites.find(isSelected) ?? selection)}
              onPress={() => setIsChoosingSite(true)}
            />
          </RowGroup>
        </FormSection>
        <FormSection title={t('tickets.period')}>
          <PeriodFields
            defaultPeriod={{ startDate, endDate }}
            onChange={changePeriod}
            onInvalid={() => setIsPeriodValid(false)}
          />
        </FormSection>
        <Notice tone="info" text={t('tickets.fileHint')} />
      </ScrollBody>
      {isChoosingSite && (
        <Sheet title={t('tickets.site')} onClose={() => setIsChoosingSite(false)}>
          <View role="radiogroup" aria-label={t('tickets.site')}>
            {sites.map((site) => (
              <ChoiceRow
                key={site.type + site.siteName}
                {...getSiteRowProps(site)}
                isChecked={isSelected(site)}
                onPress={() => selectSite(site)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

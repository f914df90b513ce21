import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../components/ui';

const FACT_ICONS = {
  scope: 'lock-closed-outline',
  calls: 'call-outline',
  background: 'phone-portrait-outline',
};

export default function SharingFacts() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {Object.entries(FACT_ICONS).map(([factName, icon]) => (
        <ItemRow
          key={factName}
          leading={<IconTile icon={icon} />}
          title={t(`tracking.facts.${factName}.title`)}
          subtitle={t(`tracking.facts.${factName}.text`)}
        />
      ))}
    </RowGroup>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingSheet from '../../components/SettingSheet';
import { IconTile, ItemRow } from '../../components/ui';
import { useSetting } from '../../hooks/useSettings';

const APPEARANCE_ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

export default function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance] = useSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('profile.appearance.title');
  const options = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`profile.appearance.${value}`),
  }));

  return (
    <>
      <ItemRow
        leading={<IconTile icon="moon-outline" />}
        title={title}
        subtitle={t(`profile.appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SettingSheet
          title={title}
          settingName="appearance"
          options={options}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

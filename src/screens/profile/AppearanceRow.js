import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconTile, ItemRow, Sheet } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';

const APPEARANCE_ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

function AppearanceOption({ appearance, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <ItemRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconTile icon={APPEARANCE_ICONS[appearance]} />}
      title={t(`profile.appearance.${appearance}`)}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'info' : 'textMuted'}
        />
      }
      onPress={onPress}
    />
  );
}

export default function AppearanceRow() {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const currentAppearance = useStore(settingsStore, (settings) => settings.appearance);
  const [isOpen, setIsOpen] = useState(false);

  function selectAppearance(appearance) {
    settingsStore.setState({ appearance });
    setIsOpen(false);
  }

  return (
    <>
      <ItemRow
        leading={<IconTile icon="moon-outline" />}
        title={t('profile.appearance.title')}
        subtitle={t(`profile.appearance.${currentAppearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('profile.appearance.title')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('profile.appearance.title')}>
            {Object.keys(APPEARANCE_ICONS).map((appearance) => (
              <AppearanceOption
                key={appearance}
                appearance={appearance}
                isSelected={appearance === currentAppearance}
                onPress={() => selectAppearance(appearance)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

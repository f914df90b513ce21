import { View } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { Icon, IconTile, ItemRow, Sheet } from './ui';

/** Sets one key of the settings store to one of `options`, each `{ value, label, icon? }`. */
export default function SettingSheet({ title, settingName, options, onClose }) {
  const [currentValue, setValue] = useSetting(settingName);

  function saveSetting(value) {
    setValue(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, icon }) => (
          <ItemRow
            key={value}
            role="radio"
            aria-checked={value === currentValue}
            leading={icon && <IconTile icon={icon} />}
            title={label}
            trailing={
              value === currentValue ? (
                <Icon name="checkmark-circle" size={24} color="info" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="textMuted" />
              )
            }
            onPress={() => saveSetting(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

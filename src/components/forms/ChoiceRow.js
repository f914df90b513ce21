import { Icon, ItemRow } from '../ui';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/**
 * An ItemRow that is a radio button or a checkbox.
 *
 *   <ChoiceRow role="checkbox" title="Cancel the jobs" isChecked={isChecked} onPress={toggleChoice} />
 */
export default function ChoiceRow({ role = 'radio', isChecked, ...props }) {
  const icon = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'info' : 'textMuted'}
    />
  );
  return <ItemRow role={role} aria-checked={isChecked} trailing={icon} {...props} />;
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { sizes, spacing } from '../../theme/tokens';

/** Whether the server sends an invitation by SMS. */
export default function SmsCheckbox({ isChecked, onChange }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'info' : 'textMuted'}
      />
      <Text>{t('users.invite.sendSms')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmActions, Row, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { formatTime } from '../../utils/dates';
import { formatPhone } from '../../utils/phoneNumbers';
import { preventLineBreaks } from '../../utils/text';

/** The content of a sheet that asks for a code and then shows it. `issuance` is the mutation that issues it. */
export default function SignInCodePanel({ phone, issuance, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: signInCode, error, isPending, mutate: issueCode } = issuance;

  if (!signInCode) {
    return (
      <>
        <Text color="textMuted">{t('users.code.warning')}</Text>
        <ConfirmActions
          confirmButton={{
            icon: 'key',
            label: t('users.code.show'),
            isLoading: isPending,
            onPress: () => issueCode(),
          }}
          error={error}
          onCancel={onClose}
        />
      </>
    );
  }

  const { code, expiresAt } = signInCode;
  return (
    <>
      <Row
        accessible
        role="img"
        aria-label={[...code].join(' ')}
        testID="sign-in-code"
        gap="lg"
        justify="center"
        style={[styles.code, { backgroundColor: colors.background }]}
      >
        <Text variant="monoDisplay">{code.slice(0, 3)}</Text>
        <Text variant="monoDisplay">{code.slice(3)}</Text>
      </Row>
      <Text color="textMuted">
        {t('users.code.instructions', {
          phone: preventLineBreaks(formatPhone(phone)),
          time: formatTime(expiresAt),
        })}
      </Text>
      <Button variant="secondary" size="medium" label={t('common.done')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.xl, borderRadius: radii.card },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';

export default function ReportIssueButton({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="inverseDanger"
      size="pill"
      icon="warning"
      label={t('issues.title')}
      onPress={() => navigation.navigate('ReportIssue', { jobId: job.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: 14 },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getSpreadsheetErrorText } from '../../domain/spreadsheets';
import { useTheme } from '../../hooks/useTheme';
import { isClientError } from '../../utils/errors';
import { Card, Notice, ProgressBar, Row, Text } from '../ui';

/**
 * The progress or failure of `useSpreadsheetPreview`. It renders nothing otherwise.
 *
 *   <SpreadsheetStatus spreadsheet={spreadsheet} />
 */
export default function SpreadsheetStatus({ spreadsheet }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileName, isReading, uploadedFraction, error, readAgain } = spreadsheet;

  if (isReading) {
    const label = t(uploadedFraction < 1 ? 'spreadsheets.sending' : 'spreadsheets.reading');
    return (
      <Card>
        <Row justify="space-between">
          <Text variant="bodyStrong">{label}</Text>
          <ActivityIndicator aria-hidden color={colors.info} />
        </Row>
        <ProgressBar label={label} fraction={uploadedFraction} />
      </Card>
    );
  }
  if (!error) return null;

  const canRetry = fileName && !isClientError(error) && error.code !== 'file_too_large';
  const retryAction = { label: t('common.retry'), onPress: readAgain };
  return (
    <Notice tone="error" text={getSpreadsheetErrorText(error)} action={canRetry ? retryAction : undefined} />
  );
}

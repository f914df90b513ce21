import { useTranslation } from 'react-i18next';
import { getSpreadsheetErrorText } from '../../domain/spreadsheets';
import { isClientError } from '../../utils/errors';
import { Card, Notice, ProgressBar, Text } from '../ui';

/**
 * The progress or failure of `useSpreadsheetPreview`. It renders nothing otherwise.
 *
 *   <SpreadsheetStatus spreadsheet={spreadsheet} />
 */
export default function SpreadsheetStatus({ spreadsheet }) {
  const { t } = useTranslation();
  const { fileName, isReading, uploadedFraction, error, readAgain } = spreadsheet;

  if (isReading) {
    const label = t(uploadedFraction < 1 ? 'spreadsheets.sending' : 'spreadsheets.reading');
    return (
      <Card>
        <Text variant="bodyStrong">{label}</Text>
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

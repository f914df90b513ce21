import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import { ErrorNotice, Notice } from '../../../components/ui';

/**
 * Why the surrounding form cannot be saved. It belongs in the footer, because the invalid field may be scrolled out of
 * view. `unreachableText` replaces the text of an `error` whose code is "unreachable".
 */
export default function SubmitNotice({ error, conflictText, unreachableText }) {
  const { t } = useTranslation();
  const { errors } = useFormState();

  if (Object.keys(errors).length > 0) return <Notice tone="error" text={t('dispatch.form.hasErrors')} />;
  if (conflictText) return <Notice tone="warning" text={conflictText} />;
  if (error?.code === 'unreachable' && unreachableText) return <Notice tone="error" text={unreachableText} />;
  return error ? <ErrorNotice error={error} /> : <OfflineNotice />;
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

/** What a colleague has saved. `fields` holds a `[label, value]` for each conflicting field. */
export default function EditConflictNotice({ fields }) {
  const { t } = useTranslation();
  if (fields.length === 0) return null;

  const changes = fields.map(([label, value]) => `${label}: ${value ?? t('common.noValue')}`).join(', ');
  return <Notice tone="warning" text={t('edits.conflict', { changes })} />;
}

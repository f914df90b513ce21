import { formatTypeAndValidity, getDocumentIcon, getDocumentOwnerName } from '../../domain/documents';
import { getExpiryTone } from '../../domain/expiry';
import { useDaysUntilExpiry } from '../../hooks/useDaysUntilExpiry';
import { IconTile, ItemRow } from '../ui';
import ExpiryBadge from './ExpiryBadge';

/** A document's title, type and validity. Other props go to the ItemRow. */
export default function DocumentSummaryRow({ document, isOwnerShown = false, ...props }) {
  const daysUntilExpiry = useDaysUntilExpiry(document.expiresOn);
  const expiryTone = getExpiryTone(daysUntilExpiry);
  const details = formatTypeAndValidity(document, daysUntilExpiry);

  return (
    <ItemRow
      leading={<IconTile icon={getDocumentIcon(document)} tone={expiryTone ?? 'info'} />}
      title={document.title}
      subtitle={isOwnerShown ? `${getDocumentOwnerName(document)}\n${details}` : details}
      trailing={expiryTone && <ExpiryBadge daysUntilExpiry={daysUntilExpiry} />}
      {...props}
    />
  );
}

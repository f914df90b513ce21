import { useTranslation } from 'react-i18next';
import ExportRow from './ExportRow';

/** `path` is that of an order or a statement in the API, and `reference` names it. */
export default function TicketsExportRow({ path, reference }) {
  const { t } = useTranslation();
  const file = {
    apiPath: `${path}/tickets.zip`,
    fileName: `tickets-${reference}.zip`,
    mime: 'application/zip',
  };
  return (
    <ExportRow
      icon="images-outline"
      title={t('orders.export.tickets')}
      subtitle={t('orders.export.ticketsHint')}
      file={file}
    />
  );
}

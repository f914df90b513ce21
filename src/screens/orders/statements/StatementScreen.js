import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../../components/NavigationBar';
import PendingRecordScreen from '../../../components/PendingRecordScreen';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StaleDataNotice from '../../../components/StaleDataNotice';
import { Badge, Button, Notice, RowGroup } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dates';
import { PDF_MIME } from '../../../utils/files';
import ExportRow from '../ExportRow';
import TicketsExportRow from '../TicketsExportRow';
import StatementFigures from './StatementFigures';
import StatementLinesRow from './StatementLinesRow';
import { formatEndDate } from './statementText';
import { useStatement } from './useStatements';
import VoidStatementSheet from './VoidStatementSheet';

function StatementExports({ statement: { id, ref, status } }) {
  const { t } = useTranslation();
  const path = `/statements/${id}`;
  const baseName = status === 'void' ? `statement-${ref}-void` : `statement-${ref}`;

  return (
    <RowGroup title={t('reports.export')}>
      <ExportRow
        icon="document-text-outline"
        title={t('statements.pdf')}
        subtitle={t('statements.pdfHint')}
        file={{ apiPath: `${path}/statement.pdf`, fileName: `${baseName}.pdf`, mime: PDF_MIME }}
      />
      <ExportRow
        icon="grid-outline"
        title={t('statements.csv')}
        subtitle={t('statements.csvHint')}
        file={{ apiPath: `${path}/statement.csv`, fileName: `${baseName}.csv`, mime: 'text/csv' }}
      />
      <TicketsExportRow path={path} reference={ref} />
    </RowGroup>
  );
}

/** Params: `statementId`. */
export default function StatementScreen({ route }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useStatement(route.params.statementId);
  const [isVoiding, setIsVoiding] = useState(false);
  const statement = query.data;
  if (!statement) {
    return (
      <PendingRecordScreen
        title={t('statements.statement')}
        missingIcon="cash-outline"
        missingTitle={t('statements.missing')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  const isVoid = statement.status === 'void';
  const header = (
    <NavigationBar
      title={statement.transporterName}
      subtitle={formatEndDate(statement)}
      actions={
        <Badge tone={isVoid ? 'error' : 'success'} label={t(`statements.status.${statement.status}`)} />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        {isVoid ? (
          <Notice
            tone="error"
            icon="ban-outline"
            text={t('statements.voidedBy', {
              ref: statement.ref,
              name: statement.voidedByName,
              date: formatDate(statement.voidedAt),
              reason: statement.voidReason,
            })}
          />
        ) : (
          <Notice
            tone="success"
            icon="lock-closed-outline"
            text={t('statements.closedBy', {
              ref: statement.ref,
              name: statement.closedByName,
              date: formatDate(statement.closedAt),
            })}
          />
        )}
        <StatementFigures figures={statement} />
        <StatementLinesRow figures={statement} />
        <StatementExports statement={statement} />
        {isAdmin && !isVoid && (
          <Button
            variant="dangerLink"
            size="medium"
            icon="ban-outline"
            label={t('statements.void.action')}
            onPress={() => setIsVoiding(true)}
          />
        )}
      </ScrollBody>
      <VoidStatementSheet statement={statement} isOpen={isVoiding} onClose={() => setIsVoiding(false)} />
    </Screen>
  );
}

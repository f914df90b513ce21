import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { joinDetails } from '../../utils/text';

const GROUPS = [
  {
    group: 'cancelled_with_receipt',
    countField: 'cancelledWithReceiptCount',
    icon: 'receipt-outline',
    tone: 'error',
  },
  { group: 'missing_weight', countField: 'missingWeightCount', icon: 'scale-outline', tone: 'warning' },
  { group: 'unreviewed_proof', countField: 'unreviewedProofCount', icon: 'hourglass-outline', tone: 'info' },
  { group: 'rejected_proof', countField: 'rejectedProofCount', icon: 'close-circle-outline', tone: 'error' },
  { group: 'shortfall', countField: 'shortfallCount', icon: 'trending-down', tone: 'warning' },
  { group: 'surplus', countField: 'surplusCount', icon: 'trending-up', tone: 'warning' },
  { group: 'route_warning', countField: 'routeWarningCount', icon: 'navigate-outline', tone: 'warning' },
];

/** The jobs that the report counts apart. Each row opens its list. */
export default function DeliveryGroups({ report, onOpenLoads }) {
  const { t } = useTranslation();

  const groups = GROUPS.filter(({ countField }) => report[countField] > 0);
  if (groups.length === 0) return null;

  return (
    <RowGroup title={t('reports.groupsTitle')}>
      {groups.map(({ group, countField, icon, tone }) => (
        <ItemRow
          key={group}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`reports.group.${group}.title`)}
          subtitle={joinDetails(
            t('reports.loads', { count: report[countField] }),
            t(`reports.group.${group}.hint`, { weight: formatWeight(report.unreviewedWeightT) }),
          )}
          onPress={() => onOpenLoads({ group })}
        />
      ))}
    </RowGroup>
  );
}

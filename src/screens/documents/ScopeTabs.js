import { useTranslation } from 'react-i18next';
import { SegmentTabs } from '../../components/ui';
import { useIsDriver } from '../../hooks/useSession';

export default function ScopeTabs({ scope, onChange }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const tabs = [
    { value: 'job', label: t('documents.scope.job') },
    { value: 'company', label: t('documents.scope.company') },
    { value: 'driver', label: t(isDriver ? 'documents.mine' : 'documents.drivers') },
  ];
  return <SegmentTabs tabs={tabs} value={scope} onChange={onChange} />;
}

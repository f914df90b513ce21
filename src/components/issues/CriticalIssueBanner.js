import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIssueSummary } from '../../hooks/useIssues';
import { Banner } from '../ui';

/** Shown to staff until every critical issue is acknowledged. */
export default function CriticalIssueBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { mostUrgentIssue: issue, unacknowledgedCriticalCount: count } = useIssueSummary();
  const isOnlyIssueOnScreen = count === 1 && route.params?.issueId === issue?.id;
  if (count === 0 || !issue || isOnlyIssueOnScreen) return null;

  function openIssues() {
    if (count === 1) navigation.navigate('Issue', { jobId: issue.jobId, issueId: issue.id });
    else navigation.navigate('Tabs', { screen: 'Review', params: { segment: 'issues' } }, { pop: true });
  }

  return (
    <Banner
      background="danger"
      icon="warning"
      text={t('issues.banner', {
        count,
        category: t(`issues.category.${issue.category}`),
        vehicleReg: issue.vehicleReg,
      })}
      action={{ label: t('common.view'), onPress: openIssues }}
    />
  );
}

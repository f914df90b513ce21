import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import HeaderSurface from '../../../components/HeaderSurface';
import JobLoader from '../../../components/jobs/JobLoader';
import Screen from '../../../components/Screen';
import { Button, Column, GradientPanel, IconTile, Text } from '../../../components/ui';
import { formatJobSubtitle } from '../../../domain/jobText';
import { spacing } from '../../../theme/tokens';
import NextLoadButton from '../../orders/jobs/NextLoadButton';
import DeliverySummary from './DeliverySummary';
import OutstandingWork from './OutstandingWork';

function DeliveryComplete({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <NextLoadButton variant="secondary" />
      <Button
        icon="cube"
        label={t('jobs.backToJobs')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })}
      />
    </>
  );

  return (
    <Screen header={<HeaderSurface isFilled />} banners={null} footer={footer}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <GradientPanel style={styles.hero}>
          <IconTile icon="checkmark-done" tone="inverse" size={80} />
          <Column gap="xs">
            <Text role="heading" variant="title" color="onFill" align="center">
              {t('delivery.title')}
            </Text>
            <Text color="onFillMuted" align="center">
              {formatJobSubtitle(job)}
            </Text>
          </Column>
        </GradientPanel>
        <Column gap="md" style={styles.sections}>
          <OutstandingWork job={job} />
          <DeliverySummary job={job} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

function RedirectToDetail({ jobId }) {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('JobDetail', { jobId }), [navigation, jobId]));
  return null;
}

/** Params: `jobId`. A queued delivery can still be dropped by a cancellation, or discarded. */
export default function DeliveryCompleteScreen({ route }) {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} title={t('jobs.detailTitle')}>
      {(job) =>
        job.status === 'delivered' ? <DeliveryComplete job={job} /> : <RedirectToDetail jobId={job.id} />
      }
    </JobLoader>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  sections: { padding: spacing.lg },
});

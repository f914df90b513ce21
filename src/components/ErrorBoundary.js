import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../hooks/useTheme';
import { describeError, formatStack, log } from '../utils/logging';
import { Column, EmptyState } from './ui';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ icon: 'refresh', label: t('crash.restart'), onPress: onRestart }}
      />
    </Column>
  );
}

/** Replaces a component tree that threw. The runtime, and so the queue, keeps running. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    log.error(`Screen crashed: ${describeError(error)}\n${formatStack(componentStack)}`);
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

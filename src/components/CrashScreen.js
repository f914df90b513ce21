import { useTranslation } from 'react-i18next';
import { useTheme } from '../hooks/useTheme';
import { Column, EmptyState } from './ui';

export default function CrashScreen({ onRestart }) {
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import HeaderSurface from '../../../components/HeaderSurface';
import { IconButton, Row, Text } from '../../../components/ui';
import { useIsDriver } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import ChatButton from './ChatButton';
import ReportIssueButton from './ReportIssueButton';

// The width that the reference and two labelled buttons need at the default text size.
const MIN_FULL_WIDTH = 380;

/** The part of the header that stays when the rest has scrolled away. */
export default function JobTopBar({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useIsDriver();
  const [width, setWidth] = useState(Infinity);
  const isCompact = width < MIN_FULL_WIDTH * PixelRatio.getFontScale();

  return (
    <HeaderSurface isFilled>
      <Row gap="xs" style={styles.row} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <IconButton
          icon="chevron-back"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="mono" color="onFill" numberOfLines={1} style={styles.reference}>
          {job.ref}
        </Text>
        <ChatButton job={job} isCompact={isCompact} />
        {isDriver && <ReportIssueButton job={job} />}
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  reference: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import HeaderSurface from '../../../components/HeaderSurface';
import { IconButton, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import ChatButton from './ChatButton';

// The width that the reference and two labelled buttons need at the default text size.
const MIN_FULL_WIDTH = 380;

/** The part of the header that stays when the rest has scrolled away. `action` follows the Chat button. */
export default function JobTopBar({ job, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [width, setWidth] = useState(Infinity);
  const isCompact = width < MIN_FULL_WIDTH * PixelRatio.getFontScale();

  return (
    <HeaderSurface isFilled>
      <Row
        gap="xs"
        justify="flex-end"
        canWrap
        style={styles.row}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <IconButton
          icon="chevron-back"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="mono" color="onFill" style={styles.reference}>
          {job.ref}
        </Text>
        <Row>
          <ChatButton job={job} isCompact={isCompact} />
          {action}
        </Row>
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  reference: { flexGrow: 1 },
});

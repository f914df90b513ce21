import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import HeaderSurface from './HeaderSurface';
import { Column, IconButton, Row, Text } from './ui';

/** A pushed screen's header. A form (`isForm`) has a close button in place of the back arrow. */
export default function NavigationBar({ title, subtitle, isForm = false, onBack, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderSurface>
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={t(isForm ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Column flex={1}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Notice, Row, Text } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { formatWindow } from '../../../utils/dates';

/** A site's address, window and instructions, with its actions. The parent sets the gap between them. */
export default function SiteDetails({ site }) {
  const { t } = useTranslation();
  const { openMaps, callPhone } = useExternalApps();

  return (
    <>
      <Column>
        <Text variant="subheading">{site.name}</Text>
        <Text variant="small" color="textMuted">
          {site.address}
        </Text>
      </Column>
      <Row justify="space-between" canWrap>
        <Row style={styles.window}>
          <Icon name="time-outline" size={18} />
          <Text variant="smallStrong">{formatWindow(site)}</Text>
        </Row>
        <Text variant="small" color="textMuted">
          {site.contactRole}
        </Text>
      </Row>
      {Boolean(site.instructions) && <Notice text={site.instructions} />}
      <Row canWrap>
        <Button
          variant="secondary"
          size="medium"
          icon="navigate-outline"
          label={t('jobs.site.openInMaps')}
          onPress={() => openMaps(site)}
          style={styles.button}
        />
        {site.contactPhone && (
          <Button
            variant="secondary"
            size="medium"
            icon="call-outline"
            label={t('jobs.site.call')}
            onPress={() => callPhone(site.contactPhone)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  window: { flexShrink: 1 },
  button: { flexGrow: 1 },
});

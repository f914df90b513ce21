import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Card, IconTile, Notice, Row, Text } from '../../components/ui';
import { useIsDriver } from '../../hooks/useSession';

const SHARED_TOPICS = [
  { name: 'work', icon: 'cube-outline', hasAudience: true },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'others', icon: 'globe-outline' },
];
const DRIVER_TOPICS = [
  { name: 'driverAccount', icon: 'person-outline', hasAudience: true },
  { name: 'location', icon: 'location-outline', hasAudience: true },
  ...SHARED_TOPICS,
];
const STAFF_TOPICS = [{ name: 'staffAccount', icon: 'person-outline', hasAudience: true }, ...SHARED_TOPICS];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const topics = useIsDriver() ? DRIVER_TOPICS : STAFF_TOPICS;

  return (
    <Screen header={<NavigationBar title={t('privacy.title')} subtitle={t('privacy.subtitle')} />}>
      <ScrollBody>
        {topics.map(({ name, icon, hasAudience }) => (
          <Card key={name}>
            <Row gap="md">
              <IconTile icon={icon} size={36} />
              <Text role="heading" variant="subheading">
                {t(`privacy.${name}.title`)}
              </Text>
            </Row>
            <Text color="textMuted">{t(`privacy.${name}.text`)}</Text>
            {hasAudience && <Notice icon="eye-outline" text={t(`privacy.${name}.audience`)} />}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

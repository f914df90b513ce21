import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, IconTile, ItemRow, Notice, RowGroup, Text } from '../../components/ui';
import UserDetails from '../../components/users/UserDetails';
import { useDeviceInfo } from '../../hooks/useAdapters';
import { useCurrentUser, useIsDriver } from '../../hooks/useSession';
import { formatDate } from '../../utils/dates';
import AppearanceRow from './AppearanceRow';
import LanguageRow from './LanguageRow';
import LocationSharingRow from './LocationSharingRow';
import ProfileBanner from './ProfileBanner';
import SignOutButton from './SignOutButton';
import UnsentWorkRow from './UnsentWorkRow';
import { useRefreshProfile } from './useProfile';

/** A driver's tab, and the StaffProfile route. */
export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const deviceInfo = useDeviceInfo();
  const user = useCurrentUser();
  const isDriver = useIsDriver();

  const openDeletion = () => navigation.navigate('DataDeletion');
  const refreshProfile = useRefreshProfile();

  return (
    <Screen header={<ProfileBanner user={user} hasBackButton={!isDriver} />}>
      <ScrollBody onRefresh={refreshProfile}>
        {user.deletionScheduledAt && (
          <Notice
            tone="error"
            icon="trash-outline"
            text={t('deletion.scheduled', { date: formatDate(user.deletionScheduledAt) })}
            action={{ label: t('deletion.review'), onPress: openDeletion }}
          />
        )}
        <UserDetails user={user} />
        <RowGroup>
          {isDriver && <LocationSharingRow />}
          <UnsentWorkRow />
          <ItemRow
            leading={<IconTile icon="pulse-outline" />}
            title={t('phoneCheck.title')}
            subtitle={t('phoneCheck.subtitle')}
            onPress={() => navigation.navigate('PhoneCheck')}
          />
          <LanguageRow />
          <AppearanceRow />
          <ItemRow
            leading={<IconTile icon="shield-checkmark-outline" />}
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <SignOutButton />
        {!user.deletionScheduledAt && (
          <Button variant="dangerLink" size="medium" label={t('deletion.action')} onPress={openDeletion} />
        )}
        <Text variant="small" color="textMuted" align="center">
          {t('profile.version', { version: deviceInfo.getAppVersion() })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

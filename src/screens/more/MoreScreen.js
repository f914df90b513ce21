import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TitleBar from '../../components/TitleBar';
import { Avatar, IconTile, ItemRow, RowGroup } from '../../components/ui';
import { formatRoleAndTransporter } from '../../domain/users';
import { useCurrentUser } from '../../hooks/useSession';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen header={<TitleBar title={t('tabs.More')} />}>
      <ScrollBody>
        <RowGroup>
          <ItemRow
            leading={<IconTile icon="people-outline" />}
            title={t('users.title')}
            subtitle={t('more.users')}
            onPress={() => navigation.navigate('UserList')}
          />
          <ItemRow
            leading={<IconTile icon="document-text-outline" />}
            title={t('tabs.Documents')}
            subtitle={t('more.documents')}
            onPress={() => navigation.navigate('DocumentLibrary')}
          />
          <ItemRow
            leading={<IconTile icon="bar-chart-outline" />}
            title={t('reports.title')}
            subtitle={t('more.deliveries')}
            onPress={() => navigation.navigate('Deliveries')}
          />
        </RowGroup>
        <RowGroup>
          <ItemRow
            leading={<Avatar name={user.name} tone="accent" />}
            title={t('tabs.Profile')}
            subtitle={`${user.name}\n${formatRoleAndTransporter(user)}`}
            onPress={() => navigation.navigate('StaffProfile')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, IconTile, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

// Multiplied by the font scale, so that the tiles form one column before a title breaks within a word.
const MIN_TILE_WIDTH = 106;

// A tile's text is its count, and describes the tile when there is nothing to count.
const TILES = [
  {
    name: 'users',
    routeName: 'UserList',
    icon: 'people-outline',
    titleKey: 'users.title',
    countField: 'driverCount',
  },
  {
    name: 'documents',
    routeName: 'DocumentLibrary',
    icon: 'document-text-outline',
    titleKey: 'tabs.Documents',
    countField: 'expiringDocumentCount',
  },
  { name: 'deliveries', routeName: 'Deliveries', icon: 'bar-chart-outline', titleKey: 'reports.title' },
  {
    name: 'statements',
    routeName: 'StatementList',
    icon: 'cash-outline',
    titleKey: 'statements.title',
    countField: 'unsettledLoadCount',
  },
];

export default function OfficeTiles({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }];

  return (
    <Row gap="md" align="stretch" canWrap>
      {TILES.map(({ name, routeName, icon, titleKey, countField }) => {
        const count = summary?.[countField];
        return (
          <Card key={name} onPress={() => navigation.navigate(routeName)} style={tileStyle}>
            <IconTile icon={icon} />
            <Column gap="xxs">
              <Text variant="bodyStrong">{t(titleKey)}</Text>
              <Text variant="small" color="textMuted">
                {count ? t(`office.${name}.count`, { count }) : t(`office.${name}.hint`)}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', paddingRight: spacing.sm },
});

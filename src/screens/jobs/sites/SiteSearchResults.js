import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, ItemRow, Notice, RowGroup, Text } from '../../../components/ui';
import { getCountryName } from '../../../utils/countries';
import { formatCoordinates } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';

function LocationRow({ location, onPress }) {
  const { t } = useTranslation();
  const { isExact, isRemote, town, region, country } = location;
  const exactTitle = t(isRemote ? 'sites.nearestTown' : 'dispatch.siteSearch.nearTown', { town });

  return (
    <ItemRow
      leading={
        <IconTile
          icon={isExact ? 'locate' : 'location-outline'}
          tone={isExact && !isRemote ? 'success' : 'neutral'}
        />
      }
      title={isExact ? exactTitle : town}
      subtitle={joinDetails(isExact ? formatCoordinates(location) : region, getCountryName(country))}
      onPress={onPress}
    />
  );
}

/** `results` comes from useSiteSearch. */
export default function SiteSearchResults({ results, onChooseUsedSite, onChooseLocation }) {
  const { t } = useTranslation();
  const { query, usedSites, locations, errorCode } = results;
  const hasExactLocation = locations.some((location) => location.isExact);
  const hasRemoteLocation = locations.some((location) => location.isRemote);

  if (usedSites.length === 0 && locations.length === 0 && !errorCode) {
    return (
      <EmptyState
        icon={query ? 'search' : 'location-outline'}
        title={t(query ? 'dispatch.siteSearch.noMatch' : 'dispatch.siteSearch.prompt')}
        message={t('dispatch.siteSearch.hint')}
      />
    );
  }

  return (
    <>
      {errorCode && <Notice tone="warning" text={t(`sites.errors.${errorCode}`)} />}
      {hasRemoteLocation && <Notice tone="warning" text={t('sites.remoteLocation')} />}
      {usedSites.length > 0 && (
        <RowGroup title={t('dispatch.siteSearch.usedSites')}>
          {usedSites.map((site, index) => (
            <ItemRow
              key={index}
              leading={<IconTile icon="business-outline" />}
              title={site.name}
              subtitle={site.address}
              onPress={() => onChooseUsedSite(site)}
            />
          ))}
        </RowGroup>
      )}
      {locations.length > 0 && (
        <>
          <RowGroup
            title={t(hasExactLocation ? 'dispatch.siteSearch.exactLocation' : 'dispatch.siteSearch.towns')}
          >
            {locations.map((location, index) => (
              <LocationRow key={index} location={location} onPress={() => onChooseLocation(location)} />
            ))}
          </RowGroup>
          <Text variant="small" color="textMuted" align="center">
            {t('dispatch.siteSearch.credit')}
          </Text>
        </>
      )}
    </>
  );
}

import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../../components/ListToolbar';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { ErrorState, RowGroupSkeleton, SearchField } from '../../../components/ui';
import { MAX_GEOCODE_QUERY_LENGTH } from '../../../domain/limits';
import { moveWindowAfter } from '../form/timeWindows';
import SiteSearchResults from './SiteSearchResults';
import { getLocationValues, getSiteValues } from './siteValues';
import { useSiteSearch } from './useSiteSearch';

/** Finds the site for the job form's field in the param `siteField`, and passes it on to SiteFormScreen. */
export default function SiteSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { siteField } = route.params;
  const jobForm = useFormContext();
  const [searchText, setSearchText] = useState('');
  const { data: results, error, refetch } = useSiteSearch(searchText);

  // `popTo` returns to an open site form, or else replaces this screen with one.
  function openSiteForm(foundValues, { isPinOnly = false } = {}) {
    navigation.popTo('SiteForm', { siteField, foundValues, isPinOnly });
  }

  function chooseLocation(location) {
    const typedAddress = location.isExact || results.errorCode ? '' : results.query;
    openSiteForm(getLocationValues(location, typedAddress), { isPinOnly: location.isExact });
  }

  function chooseUsedSite(site) {
    const previousSite = siteField === 'offloading' ? jobForm.getValues('loading') : null;
    openSiteForm(getSiteValues(moveWindowAfter(site, previousSite?.windowStart ?? new Date())));
  }

  return (
    <Screen header={<NavigationBar title={t(`dispatch.site.${siteField}.title`)} />}>
      <ListToolbar>
        <SearchField
          autoFocus
          label={t('dispatch.siteSearch.label')}
          maxLength={MAX_GEOCODE_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListToolbar>
      <ScrollBody>
        {results && (
          <SiteSearchResults
            results={results}
            onChooseUsedSite={chooseUsedSite}
            onChooseLocation={chooseLocation}
          />
        )}
        {!results && (error ? <ErrorState error={error} onRetry={refetch} /> : <RowGroupSkeleton />)}
      </ScrollBody>
    </Screen>
  );
}

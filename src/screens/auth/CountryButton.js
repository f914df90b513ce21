import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, ItemRow, SearchField, Sheet, Text } from '../../components/ui';
import { sizes } from '../../theme/tokens';
import { searchCountries } from './countries';

export default function CountryButton({ country, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const results = searchCountries(query, country.code);

  function selectCountry(selectedCountry) {
    onChange(selectedCountry);
    setIsOpen(false);
    setQuery('');
  }

  return (
    <>
      <Button
        variant="outline"
        size="medium"
        label={country.callingCode}
        aria-label={t('auth.country.button', country)}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: sizes.mainAction }}
      >
        <Icon name="chevron-down" size={16} />
      </Button>
      {isOpen && (
        <Sheet title={t('auth.country.title')} onClose={() => setIsOpen(false)}>
          <SearchField label={t('auth.country.search')} value={query} onChangeText={setQuery} />
          <View>
            {results.map((result) => (
              <ItemRow
                key={result.code}
                title={result.name}
                trailing={
                  <Text variant="mono" color="textMuted">
                    {result.callingCode}
                  </Text>
                }
                onPress={() => selectCountry(result)}
              />
            ))}
          </View>
          {results.length === 0 && <Text color="textMuted">{t('auth.country.noResults')}</Text>}
        </Sheet>
      )}
    </>
  );
}

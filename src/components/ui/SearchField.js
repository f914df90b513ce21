import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../domain/limits';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

/**
 * A search box with a clear button. `label` is also its placeholder.
 *
 *   <SearchField label="Name or phone" value={query} onChangeText={setQuery} />
 */
export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="textMuted" />}
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginVertical: -10, marginRight: -10 },
});

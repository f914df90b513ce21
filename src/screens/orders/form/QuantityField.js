import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import { Text } from '../../../components/ui';

/** A FormTextField for a number that `parseText`, a parser of quantities.js, must accept. */
export default function QuantityField({ parseText, symbol, ...props }) {
  const { t } = useTranslation();

  function validateQuantity(text) {
    const { errorCode } = parseText(text);
    const digits = text.replace(/[^\d.,]/g, '');
    return (
      errorCode &&
      t(`orders.form.number.${errorCode}`, {
        whole: digits.replace(/[.,]/, ''),
        fraction: `${digits.replace(',', '.')}0`,
      })
    );
  }

  return (
    <FormTextField
      inputMode="decimal"
      validate={validateQuantity}
      leading={
        symbol ? (
          <Text color="textMuted" style={styles.symbol}>
            {symbol}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // On the input's line, below the label.
  symbol: { alignSelf: 'flex-end' },
});

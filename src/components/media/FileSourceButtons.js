import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row } from '../ui';

/** Camera, photo library and files. `picker` comes from useFilePicker. */
export default function FileSourceButtons({ picker }) {
  const { t } = useTranslation();
  const { pickFile, isPicking } = picker;
  const secondaryProps = {
    variant: 'secondary',
    size: 'medium',
    isDisabled: isPicking,
    style: styles.secondary,
  };

  return (
    <Column gap="sm">
      <Button
        icon="camera"
        label={t('files.takePhoto')}
        isLoading={isPicking}
        onPress={() => pickFile('camera')}
      />
      <Row canWrap>
        <Button
          {...secondaryProps}
          icon="images-outline"
          label={t('files.gallery')}
          onPress={() => pickFile('gallery')}
        />
        <Button
          {...secondaryProps}
          icon="document-outline"
          label={t('files.chooseFile')}
          onPress={() => pickFile('files')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
});

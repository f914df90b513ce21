import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, ErrorNotice, Icon, Row, Text, Touchable } from '../../components/ui';
import { MAX_ISSUE_PHOTO_COUNT } from '../../domain/issues';
import { useTheme } from '../../hooks/useTheme';
import { opacities, radii, sizes, spacing } from '../../theme/tokens';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'images-outline' };

function PhotoTile({ file, number, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.imageBackground }]}>
      <Image
        source={{ uri: file.uri }}
        accessibilityLabel={t('issues.photo', { number })}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={t('issues.form.removePhoto', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.removeIcon, { backgroundColor: colors.scrim }]}>
          <Icon name="close" size={18} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

function SourceTile({ source, picker }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      disabled={picker.isPicking}
      onPress={() => picker.pickFile(source)}
      style={[styles.tile, styles.source, { borderColor: colors.info }, picker.isPicking && styles.disabled]}
    >
      <Icon name={SOURCE_ICONS[source]} size={24} color="info" />
      <Text variant="smallStrong" color="info" maxFontSizeMultiplier={1.3}>
        {t(`issues.form.source.${source}`)}
      </Text>
    </Touchable>
  );
}

/** `picker` comes from useFilePicker. */
export default function IssuePhotosInput({ files, picker, onChange }) {
  return (
    <Column gap="sm">
      <Row canWrap>
        {files.map((file, index) => (
          <PhotoTile
            key={file.uri}
            file={file}
            number={index + 1}
            onRemove={() => onChange(files.filter((otherFile) => otherFile !== file))}
          />
        ))}
        {files.length < MAX_ISSUE_PHOTO_COUNT &&
          Object.keys(SOURCE_ICONS).map((source) => (
            <SourceTile key={source} source={source} picker={picker} />
          ))}
      </Row>
      <ErrorNotice error={picker.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: 82, height: 82, overflow: 'hidden', borderRadius: radii.field },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  disabled: { opacity: opacities.disabled },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill },
});

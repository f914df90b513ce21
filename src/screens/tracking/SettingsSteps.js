import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ItemRow, RowGroup, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

const STEP_NAMES_BY_ACCESS = Platform.select({
  ios: {
    blocked: ['openLocation', 'allowIos', 'return'],
    approximate: ['openLocation', 'enablePrecise', 'return'],
    servicesOff: ['openPrivacy', 'enableServicesIos', 'return'],
  },
  default: {
    blocked: ['openPermissions', 'allowAndroid', 'return'],
    approximate: ['openPermissions', 'enablePrecise', 'return'],
    servicesOff: ['openSettings', 'enableServicesAndroid', 'return'],
  },
});

function StepNumber({ value }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.number, { backgroundColor: colors.primary }]}>
      <Text variant="control" color="onFill">
        {value}
      </Text>
    </View>
  );
}

/** What to tap in the phone's settings to change `access`. */
export default function SettingsSteps({ access }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {STEP_NAMES_BY_ACCESS[access].map((stepName, index) => (
        <ItemRow
          key={stepName}
          leading={<StepNumber value={index + 1} />}
          title={t(`tracking.steps.${stepName}`)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xxxl,
    minHeight: spacing.xxxl,
    borderRadius: radii.pill,
  },
});

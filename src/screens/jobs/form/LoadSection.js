import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import FormWeightField from '../../../components/forms/FormWeightField';
import { Row } from '../../../components/ui';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import FormSection from './FormSection';

export default function LoadSection() {
  const { t } = useTranslation();
  const form = useFormContext();

  return (
    <FormSection title={t('jobs.load')}>
      <Row align="flex-start">
        <FormTextField
          control={form.control}
          name="cargo"
          label={t('jobs.details.cargo')}
          requiredText={t('dispatch.form.cargoRequired')}
          maxLength={MAX_NAME_LENGTH}
          textVariant="bodyStrong"
          style={styles.cargo}
        />
        <FormWeightField
          form={form}
          name="plannedWeightT"
          label={t('dispatch.form.weight')}
          requiredText={t('dispatch.form.weightRequired')}
          textVariant="bodyStrong"
          isNarrow
          style={styles.weight}
        />
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  cargo: { flex: 3 },
  weight: { flex: 2 },
});

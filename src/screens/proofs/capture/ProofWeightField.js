import { useTranslation } from 'react-i18next';
import FormWeightField from '../../../components/forms/FormWeightField';
import { Text } from '../../../components/ui';
import { formatWeight, getReferenceWeight } from '../../../domain/weights';

/** Required on a weighbridge bill, optional on an offloading receipt. */
export default function ProofWeightField({ form, job, type }) {
  const { t } = useTranslation();
  const isBill = type === 'weighbridge_bill';
  const reference = getReferenceWeight({ ...job, type });
  const hint = t(`proofs.form.${reference.name}Hint`, { weight: formatWeight(reference.weightT) });

  return (
    <FormWeightField
      form={form}
      name="weight"
      label={t(isBill ? 'proofs.form.ticketWeight' : 'proofs.form.deliveredWeight')}
      aria-label={t(isBill ? 'proofs.form.netWeight' : 'proofs.form.deliveredWeight')}
      requiredText={isBill ? t('proofs.form.weightRequired') : undefined}
      hint={hint}
      textVariant="monoDisplay"
      trailing={<Text color="textMuted">{t('units.tonnesWord')}</Text>}
    />
  );
}

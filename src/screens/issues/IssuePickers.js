import { useTranslation } from 'react-i18next';
import { ISSUE_CATEGORIES, ISSUE_ICONS, ISSUE_SEVERITIES, SEVERITY_APPEARANCES } from '../../domain/issues';
import OptionPicker from './OptionPicker';

export default function IssuePickers({ control }) {
  const { t } = useTranslation();
  const categories = ISSUE_CATEGORIES.map((value) => ({
    value,
    label: t(`issues.category.${value}`),
    icon: ISSUE_ICONS[value],
    tone: 'error',
  }));
  const severities = ISSUE_SEVERITIES.map((value) => ({
    value,
    label: t(`issues.severity.${value}`),
    hint: t(`issues.severityHint.${value}`),
    ...SEVERITY_APPEARANCES[value],
  }));

  return (
    <>
      <OptionPicker
        control={control}
        name="category"
        label={t('issues.form.category')}
        options={categories}
      />
      <OptionPicker
        control={control}
        name="severity"
        label={t('issues.form.severity')}
        options={severities}
      />
    </>
  );
}

import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../../components/forms/FormDateField';
import { Notice } from '../../../components/ui';
import FormSection from '../form/FormSection';
import { getWindowEnd } from '../form/timeWindows';
import TimeZoneNotice from './TimeZoneNotice';

export default function WindowSection({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [windowStart, windowEnd] = useWatch({ control, name: ['windowStart', 'windowEnd'] });
  const hasEnded = Boolean(windowEnd) && dayjs().isAfter(windowEnd);

  function moveWindowEnd(newStart) {
    const newEnd = getWindowEnd({ windowStart, windowEnd }, newStart);
    form.setValue('windowEnd', newEnd, { shouldDirty: true, shouldValidate: true });
  }

  function validateWindowEnd(end, values) {
    return dayjs(end).isBefore(values.windowStart) ? t('dispatch.site.endsBeforeStart') : undefined;
  }

  return (
    <FormSection title={t('dispatch.site.window')}>
      <FormDateField
        control={control}
        name="windowStart"
        mode="datetime"
        label={t('dispatch.site.windowStart')}
        requiredText={t('dispatch.site.windowStartRequired')}
        onChange={moveWindowEnd}
      />
      <FormDateField
        control={control}
        name="windowEnd"
        mode="datetime"
        label={t('jobs.windowEnds')}
        requiredText={t('dispatch.site.windowEndRequired')}
        validate={validateWindowEnd}
        onChange={() => form.trigger('windowEnd')}
      />
      <TimeZoneNotice windowStart={windowStart} />
      {hasEnded && <Notice tone="warning" text={t('dispatch.site.windowEnded')} />}
    </FormSection>
  );
}

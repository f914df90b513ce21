import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../../components/forms/FormDateField';
import LaneWindowNotice from '../../../components/map/LaneWindowNotice';
import { Notice } from '../../../components/ui';
import FormSection from '../form/FormSection';
import { setFormValues } from '../form/jobValues';
import { getWindowEnd } from '../form/timeWindows';
import TimeZoneNotice from './TimeZoneNotice';

/** `loadingSite` is set for an offloading site, whose window its lane can suggest. */
export default function WindowSection({ form, loadingSite }) {
  const { t } = useTranslation();
  const { control } = form;
  const [windowStart, windowEnd, position] = useWatch({
    control,
    name: ['windowStart', 'windowEnd', 'position'],
  });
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
      <LaneWindowNotice
        loading={loadingSite}
        offloading={{ ...position, windowStart, windowEnd }}
        onApply={(timeWindow) => setFormValues(form, timeWindow)}
      />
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

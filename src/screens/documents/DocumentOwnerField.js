import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormSelectField from '../../components/forms/FormSelectField';
import ListCard from '../../components/ListCard';
import { Avatar, ItemRow, SearchField } from '../../components/ui';
import TransporterOptions from '../../components/users/TransporterOptions';
import { formatJobSubtitle, formatRoute } from '../../domain/jobText';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useJobSearch } from '../../hooks/useJobLists';
import { useUsers } from '../../hooks/useUsers';
import { joinDetails, normalizeDigits } from '../../utils/text';

function JobOptions({ onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const list = useJobSearch(query);

  function renderJob(job) {
    return (
      <ItemRow
        key={job.id}
        title={formatRoute(job)}
        subtitle={joinDetails(job.ref, job.driverName, t(`jobs.status.${job.status}`))}
        onPress={() => onSelect({ id: job.id, name: formatJobSubtitle(job) })}
      />
    );
  }

  return (
    <>
      <SearchField label={t('documents.form.owner.job.search')} value={query} onChangeText={setQuery} />
      <ListCard list={list} emptyText={t('forms.noOptions')} renderRow={renderJob} />
    </>
  );
}

function DriverOptions({ onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const list = useUsers({ role: 'driver', query: useDebouncedValue(normalizeDigits(query).trim()) });

  function renderDriver({ id, name, transporterName }) {
    return (
      <ItemRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={transporterName}
        onPress={() => onSelect({ id, name })}
      />
    );
  }

  return (
    <>
      <SearchField label={t('users.search')} value={query} onChangeText={setQuery} />
      <ListCard list={list} emptyText={t('forms.noOptions')} renderRow={renderDriver} />
    </>
  );
}

const OPTIONS_BY_SCOPE = { job: JobOptions, company: TransporterOptions, driver: DriverOptions };

/** Chooses the job, transporter or driver that a document of `scope` belongs to. */
export default function DocumentOwnerField({ control, scope }) {
  const { t } = useTranslation();
  return (
    <FormSelectField
      control={control}
      name="owner"
      label={t(`documents.scope.${scope}`)}
      sheetTitle={t(`documents.form.owner.${scope}.choose`)}
      requiredText={t('documents.form.ownerRequired')}
      Options={OPTIONS_BY_SCOPE[scope]}
    />
  );
}

import dayjs from 'dayjs';
import { addDays, getLocalDate } from '../../src/domain/expiry.js';
import { getProfile } from '../../src/services/accounts/profile.js';
import { addDocument } from '../../src/services/documents/documents.js';
import { sendExpiryNotices } from '../../src/services/documents/expiryNotices.js';
import { renderCardImage, renderCertificatePdf } from '../sampleDocuments.js';
import { writeUpload } from './uploads.js';

const LICENSING_OFFICE = 'Provincial Licensing Office';

function describeDriverDocuments({ id, name, licenceNo, licenceExpiry }, currentDate) {
  const owner = { scope: 'driver', driverId: id };
  const card = { ...owner, issuer: LICENSING_OFFICE, renderFile: renderCardImage };
  return {
    medical: {
      ...owner,
      title: 'Medical certificate',
      type: 'Medical',
      issuer: 'Highveld Occupational Health',
      expiresOn: addDays(currentDate, -1),
      fields: { Name: name, Examination: 'Vision, hearing, blood pressure', Result: 'Fit to drive' },
    },
    permit: {
      ...card,
      title: 'Driving permit',
      type: 'Permit',
      expiresOn: addDays(currentDate, 21),
      fields: { Name: name, 'Licence number': licenceNo, Category: 'G, D (dangerous goods)' },
    },
    licence: {
      ...card,
      title: 'Driving licence',
      type: 'Licence',
      expiresOn: licenceExpiry,
      fields: { Name: name, 'Licence number': licenceNo, Code: 'EC (articulated)' },
    },
    induction: {
      ...owner,
      title: 'Site induction',
      type: 'Certificate',
      issuer: 'Highveld Colliery',
      fields: { Name: name, Course: 'Site rules and weighbridge safety', Result: 'Passed' },
    },
  };
}

function listTransporterDocuments({ transporterName }, currentDate) {
  return [
    {
      scope: 'company',
      title: 'Goods in transit cover',
      type: 'Insurance',
      issuer: 'Escarpment Mutual',
      expiresOn: addDays(currentDate, 143),
      fields: { Insured: transporterName, Cover: 'R 2 500 000 a load', Territory: 'Southern Africa' },
    },
    {
      scope: 'company',
      title: 'Operator card',
      type: 'Permit',
      issuer: LICENSING_OFFICE,
      expiresOn: addDays(currentDate, 265),
      fields: { Operator: transporterName, Category: 'G (goods)', Vehicles: 'Above 16 000 kg' },
    },
  ];
}

function listJobDocuments(job) {
  const owner = { scope: 'job', jobId: job.id };
  const fields = { Job: job.ref, Cargo: `${job.cargo}, ${job.plannedWeightT} t`, Vehicle: job.vehicleReg };
  return [
    {
      ...owner,
      title: 'Gate pass',
      type: 'Permit',
      issuer: job.offloading.name,
      fields: { ...fields, 'Report to': job.offloading.contactRole },
    },
    {
      ...owner,
      title: 'Loading order',
      type: 'Order',
      issuer: 'Highveld Minerals',
      fields: { ...fields, From: job.loading.name, To: job.offloading.name },
    },
  ];
}

async function seedDocument(dependencies, manager, document) {
  const { issuer, fields, renderFile = renderCertificatePdf, ...input } = document;
  const validity = input.expiresOn ? { 'Valid until': dayjs(input.expiresOn).format('D MMMM YYYY') } : {};
  const file = await renderFile({
    title: input.title,
    issuer,
    fields: Object.entries({ ...fields, ...validity }),
  });
  await addDocument(dependencies, manager, input, await writeUpload(dependencies, file));
}

export async function seedDocuments(dependencies, { drivers }, openJobs) {
  const { Sipho, Thabo, Kagiso } = drivers;
  dependencies.clock.setCurrentTime(new Date());
  const currentDate = getLocalDate(new Date(), Sipho.timeZone);

  for (const driver of [Sipho, Thabo, Kagiso]) {
    const driverDocuments = describeDriverDocuments(await getProfile(dependencies, driver), currentDate);
    const documents = [
      ...(driver === Sipho ? Object.values(driverDocuments) : [driverDocuments.licence]),
      ...openJobs.filter((job) => job.driverId === driver.id).flatMap(listJobDocuments),
    ];
    for (const document of documents) await seedDocument(dependencies, driver.manager, document);
  }
  for (const { manager } of [Sipho, Kagiso]) {
    const documents = listTransporterDocuments(await getProfile(dependencies, manager), currentDate);
    for (const document of documents) await seedDocument(dependencies, manager, document);
  }
  await sendExpiryNotices(dependencies);
}

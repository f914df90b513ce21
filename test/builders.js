import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-08T06:00:00.000Z';

export const PHOTO_FILE = { uri: 'file:///cache/photo.jpg', mime: 'image/jpeg', sizeBytes: 300_000 };

export function buildUser(fields) {
  const isAdmin = fields?.role === 'admin';
  return {
    id: randomUUID(),
    role: 'driver',
    name: 'Sipho Mahlangu',
    phone: '+27825550142',
    language: 'en',
    transporterId: isAdmin ? null : 'transporter-1',
    transporterName: isAdmin ? null : 'Ridgeway Haulage',
    organisationName: 'Highveld Minerals',
    country: 'ZA',
    timeZone: 'Africa/Johannesburg',
    utcOffsetMinutes: 120,
    licenceNo: null,
    licenceExpiry: null,
    active: true,
    openJobCount: 0,
    ...fields,
  };
}

export function buildSite(fields) {
  return {
    name: 'Highveld Colliery',
    address: 'R555, eMalahleni',
    town: 'eMalahleni',
    lat: -25.87,
    lng: 29.23,
    windowStart: '2027-01-09T06:00:00.000Z',
    windowEnd: '2027-01-09T09:00:00.000Z',
    contactRole: 'Weighbridge clerk',
    contactPhone: null,
    instructions: '',
    ...fields,
  };
}

export function buildJob(fields) {
  return {
    id: randomUUID(),
    ref: 'J-004821',
    status: 'assigned',
    cargo: 'Coal',
    plannedWeightT: 34,
    loadedWeightT: null,
    deliveredWeightT: null,
    vehicleReg: 'KX42RT MP',
    trailerReg: null,
    driverId: 'driver-1',
    driverName: 'Sipho Mahlangu',
    driverPhone: '+27825550142',
    transporterId: 'transporter-1',
    transporterName: 'Ridgeway Haulage',
    transporterPhone: '+27825550110',
    loading: buildSite(),
    offloading: buildSite({
      name: 'Dry Bulk Terminal',
      address: 'Harbour Arterial',
      town: 'Richards Bay',
      lat: -28.78,
      lng: 32.04,
    }),
    unreadMessageCount: 0,
    pickupAt: buildSite().windowStart,
    statusChangedAt: CREATED_AT,
    createdAt: CREATED_AT,
    events: [],
    proofs: [],
    issues: [],
    ...fields,
  };
}

export function buildProof(fields) {
  return {
    id: randomUUID(),
    type: 'weighbridge_bill',
    objectKey: randomUUID(),
    mime: 'image/jpeg',
    weightT: 34.18,
    note: null,
    uploadState: 'done',
    review: 'pending',
    rejectReason: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMessage(fields) {
  return {
    id: randomUUID(),
    jobId: 'job-1',
    sequenceNumber: 1,
    senderId: 'manager-1',
    senderName: 'Lerato Mokoena',
    senderRole: 'transporter',
    text: 'Use Gate 3 today.',
    photoKey: null,
    sentAt: CREATED_AT,
    readBy: [],
    ...fields,
  };
}

export function buildNotification({ kind = 'assigned', jobId = 'job-1', ...fields } = {}) {
  return {
    id: randomUUID(),
    userId: 'driver-1',
    kind,
    jobId,
    target: { type: kind === 'message' ? 'chat' : 'job', id: jobId },
    title: 'New job for you',
    body: 'J-004821 · eMalahleni to Richards Bay',
    isUrgent: kind === 'assigned',
    read: false,
    acknowledgedAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

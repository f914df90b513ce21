import { createInvitation } from '../../src/services/accounts/invitationCreation.js';
import { createOrganisation } from '../../src/services/accounts/organisations.js';
import { authenticateToken } from '../../src/services/accounts/sessions.js';
import { requestSignInCode, verifySignInCode } from '../../src/services/accounts/signIn.js';
import { deactivateUser, editUser } from '../../src/services/accounts/users.js';

export const ADMIN = { name: 'Priya Naidoo', phone: '+27825550100' };

const TRANSPORTERS = [
  {
    name: 'Ridgeway Haulage',
    registrationNo: '2014/118204/07',
    manager: { name: 'Lerato Mokoena', phone: '+27825550110' },
    drivers: [
      { name: 'Sipho Mahlangu', phone: '+27825550142', vehicleReg: 'KX42RT MP', trailerReg: 'LT09VB MP' },
      { name: 'Thabo Nkosi', phone: '+27835550127', vehicleReg: 'HB17LM MP', trailerReg: 'LT31KC MP' },
      { name: 'Anele Dube', phone: '+27725550119', vehicleReg: 'JC80PW NW', trailerReg: 'JD22RS NW' },
      { name: 'Johan Botha', phone: '+27845550163', vehicleReg: 'FZ63HN GP', trailerReg: 'FY05TB GP' },
      { name: 'Nomsa Zwane', phone: '+27765550184', vehicleReg: 'KL28DW MP', trailerReg: 'LT47GH MP' },
      { name: 'Musa Sithole', phone: '+27715550135', vehicleReg: 'HT91BX MP', trailerReg: null },
      { name: 'Willem Pretorius', phone: '+27795550101', vehicleReg: 'DR54MK GP', trailerReg: null },
    ],
  },
  {
    name: 'Karoo Bulk',
    registrationNo: '2009/023917/07',
    manager: { name: 'Marike van Wyk', phone: '+27825550120' },
    drivers: [
      { name: 'Kagiso Molefe', phone: '+27735550151', vehicleReg: 'CPK418 NC', trailerReg: 'CRB902 NC' },
      { name: 'Dawid Jacobs', phone: '+27745550152', vehicleReg: 'CLM775 NC', trailerReg: 'CRD118 NC' },
      { name: 'Yusuf Patel', phone: '+27785550153', vehicleReg: 'BW36ZN ZN', trailerReg: 'BX70FL ZN' },
      { name: 'Tendai Moyo', phone: '+27815550154', vehicleReg: 'HRS204 FS', trailerReg: 'HTV663 FS' },
      { name: 'Busi Cele', phone: '+27605550155', vehicleReg: 'BK19CY ZN', trailerReg: null },
    ],
  },
];

export const TEST_LOGINS = [
  { role: 'driver', name: TRANSPORTERS[0].drivers[0].name, phone: TRANSPORTERS[0].drivers[0].phone },
  { role: 'transporter', ...TRANSPORTERS[0].manager },
  { role: 'admin', ...ADMIN },
];

async function signInUser(dependencies, phone) {
  await requestSignInCode(dependencies, { phone });
  const code = dependencies.smsGateway.getLatestCode(phone);
  const { token } = await verifySignInCode(dependencies, { phone, code });
  return authenticateToken(dependencies, token);
}

async function addUser(dependencies, inviter, invitation) {
  await createInvitation(dependencies, inviter, invitation);
  return signInUser(dependencies, invitation.phone);
}

async function addDriver(dependencies, manager, { name, phone, ...vehicle }) {
  const driver = await addUser(dependencies, manager, { name, phone, role: 'driver' });
  await editUser(dependencies, manager, driver.id, {
    licenceNo: `4029 ${phone.slice(-4)} 7KDP`,
    licenceExpiry: `${new Date().getFullYear() + 3}-03-14`,
  });
  return { ...driver, ...vehicle, manager };
}

/** Returns the admin, and each driver (with `manager`, `vehicleReg` and `trailerReg`) by first name. */
export async function seedUsers(dependencies) {
  await createOrganisation(dependencies, {
    name: 'Highveld Minerals',
    adminName: ADMIN.name,
    adminPhone: ADMIN.phone,
    country: 'ZA',
    timeZone: 'Africa/Johannesburg',
  });
  const admin = await signInUser(dependencies, ADMIN.phone);

  const drivers = {};
  for (const transporter of TRANSPORTERS) {
    const manager = await addUser(dependencies, admin, {
      ...transporter.manager,
      role: 'transporter',
      transporterName: transporter.name,
      registrationNo: transporter.registrationNo,
    });
    for (const driver of transporter.drivers) {
      drivers[driver.name.split(' ')[0]] = await addDriver(dependencies, manager, driver);
    }
  }

  const pendingInvitation = { name: 'Zanele Khumalo', phone: '+27835550177', role: 'driver' };
  await createInvitation(dependencies, drivers.Sipho.manager, pendingInvitation);
  await deactivateUser(dependencies, admin, drivers.Willem.id);
  return { admin, drivers };
}

import { markThreadRead, sendMessage } from '../../src/services/messages.js';
import { findCurrentJob, setMinutesAgo } from './timeline.js';

// Each driver's thread on their current job. Everyone has read a message unless it has `isUnread`.
const THREADS = {
  Sipho: [
    { minutesAgo: 281, sender: 'manager', text: 'Use Gate 3 today. Gate 1 is closed for repairs.' },
    { minutesAgo: 220, sender: 'driver', text: 'At Gate 3 now. Six trucks ahead of me.' },
    { minutesAgo: 215, sender: 'admin', text: 'Thanks. Send the ticket when you have it.' },
    { minutesAgo: 169, sender: 'driver', hasTicketPhoto: true },
    { minutesAgo: 24, sender: 'admin', text: 'Ticket received, the weight is fine.', isUnread: true },
    {
      minutesAgo: 9,
      sender: 'manager',
      text: 'Stop-and-go on the N2 before Pongola. Allow 20 minutes.',
      isUnread: true,
    },
  ],
  Thabo: [
    { minutesAgo: 190, sender: 'manager', text: 'Let me know when you are an hour from the port.' },
    { minutesAgo: 186, sender: 'driver', text: 'Will do.' },
    {
      minutesAgo: 12,
      sender: 'driver',
      text: 'Triangles are out and I am safe. Please send a mechanic.',
      isUnread: true,
    },
  ],
  Nomsa: [
    { minutesAgo: 40, sender: 'driver', text: 'In the queue' },
    { minutesAgo: 25, sender: 'manager', text: 'I saw the delay. I will tell the terminal.' },
  ],
  Dawid: [
    {
      minutesAgo: 55,
      sender: 'admin',
      text: 'Please retake the weighbridge bill with the net weight showing.',
    },
    {
      minutesAgo: 47,
      sender: 'driver',
      text: 'The clerk has it. I will send it when I get it back.',
      isUnread: true,
    },
  ],
};

async function seedMessage(
  dependencies,
  job,
  participants,
  { minutesAgo, sender, text, hasTicketPhoto, isUnread },
) {
  setMinutesAgo(dependencies, minutesAgo);
  const photoKey = hasTicketPhoto ? job.proofs[0].objectKey : null;
  const message = await sendMessage(dependencies, participants[sender], { jobId: job.id, text, photoKey });
  if (isUnread) return;

  for (const reader of Object.values(participants)) {
    await markThreadRead(dependencies, reader, { jobId: job.id, messageId: message.id });
  }
}

export async function seedChats(dependencies, { admin, drivers }, openJobs) {
  for (const [firstName, messages] of Object.entries(THREADS)) {
    const driver = drivers[firstName];
    const job = findCurrentJob(openJobs, driver);
    for (const message of messages) {
      await seedMessage(dependencies, job, { admin, driver, manager: driver.manager }, message);
    }
  }
  setMinutesAgo(dependencies, 0);
}

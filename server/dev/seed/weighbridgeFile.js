import dayjs from 'dayjs';
import { renderCsv } from '../../src/exports/csv.js';
import { ROUTES } from './routes.js';

/** One receipt of the sample fleet was typed with two digits transposed. */
export const MISTYPED_WEIGHT = { printedWeightT: 33.58, typedWeightT: 33.85 };

const TARE_KG = 18_460;
const COLUMNS = {
  date: 'Date',
  time: 'Time',
  ticketNo: 'Slip No',
  vehicleReg: 'Truck No',
  grossKg: 'Gross (kg)',
  tareKg: 'Tare (kg)',
  netKg: 'Nett (kg)',
};

function toFileRow({ createdAt, ticketNo, vehicleReg, weightT }) {
  const netKg =
    weightT &&
    Math.round((weightT === MISTYPED_WEIGHT.typedWeightT ? MISTYPED_WEIGHT.printedWeightT : weightT) * 1000);
  return {
    date: dayjs(createdAt).format('DD-MM-YYYY'),
    time: dayjs(createdAt).format('HH:mm:ss'),
    ticketNo,
    vehicleReg: vehicleReg.replaceAll(' ', ''),
    grossKg: netKg && netKg + TARE_KG,
    tareKg: TARE_KG,
    netKg,
  };
}

/** The coal terminal's export. It lacks the month's first receipt, and adds an unknown load and an unfinished weighing. */
export async function renderWeighbridgeFile(db) {
  const receipts = await db('proofs')
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .where({ 'proofs.type': 'offloading_receipt' })
    .whereRaw("jobs.offloading ->> 'name' = ?", [ROUTES.coal.offloading.name])

    .whereNotNull('proofs.ticketNo')
    .orderBy('proofs.createdAt')
    .select('proofs.createdAt', 'proofs.ticketNo', 'proofs.weightT', 'jobs.vehicleReg', 'jobs.statementId');
  const monthStart = dayjs(receipts.find(({ statementId }) => !statementId)?.createdAt).startOf('month');
  const monthReceipts = receipts.filter(({ createdAt }) => monthStart.isBefore(createdAt));
  const otherWeighings = [
    { ticketNo: '0077120', vehicleReg: 'DK71PL MP', weightT: 33.56 },
    { ticketNo: '0077121', vehicleReg: 'FR20XC GP', weightT: null },
  ];
  return renderCsv(COLUMNS, [...monthReceipts.slice(1), ...otherWeighings].map(toFileRow));
}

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

/** The export of the coal terminal's weighbridge: its unsettled receipts, another company's load and an unfinished weighing. */
export async function renderWeighbridgeFile(db) {
  const receipts = await db('proofs')
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .where({ 'proofs.type': 'offloading_receipt', 'jobs.statementId': null })
    .whereRaw("jobs.offloading ->> 'name' = ?", [ROUTES.coal.offloading.name])
    .whereNotNull('jobs.orderId')
    .whereNotNull('proofs.ticketNo')
    .orderBy('proofs.createdAt')
    .select('proofs.createdAt', 'proofs.ticketNo', 'proofs.weightT', 'jobs.vehicleReg');
  const otherWeighings = [
    { ticketNo: '0077120', vehicleReg: 'DK71PL MP', weightT: 33.56 },
    { ticketNo: '0077121', vehicleReg: 'FR20XC GP', weightT: null },
  ];
  return renderCsv(COLUMNS, [...receipts, ...otherWeighings].map(toFileRow));
}

import { toKilograms } from '../proofs/weights.js';

const WEIGHT_WORD = '(weight|weigh|weighing|wt|wgt|mass|qty)';
const UNIT_WORD = '(in)?(kgs?|m?t|tons?|tonnes?)';

/** Matches "Net", "Net Weight kg" and "Mass Net" for the qualifier "net". */
function buildWeightPattern(qualifier) {
  return new RegExp(`^((${qualifier})${WEIGHT_WORD}?|${WEIGHT_WORD}(${qualifier}))(${UNIT_WORD})?$`);
}

/** The columns of a weighbridge's export, for `readSpreadsheet`. */
export const TICKET_FILE_FIELDS = {
  ticketNo: {
    type: 'identifier',
    isRequired: true,
    maxLength: 40,
    headerPatterns: [
      /^(weighbridge|weigh|weighment|wb|scale)?(ticket|tkt|slip|docket|rst)(no|id|ref)$/,
      /^(weighbridge|weigh|weighment|wb|scale)?(ticket|tkt|slip|docket|rst)$/,
      /^(weighment|weighbill|waybill|transaction|trans|txn|receipt|bill|challan)(no|id)$/,
      /^(weighbridge|wb|serial|doc|document)no$/,
    ],
  },
  weightT: {
    type: 'weight',
    headerPatterns: [
      buildWeightPattern('nett?o?|payload'),
      new RegExp(`^((weight|mass|qty|quantity|tonnage)(${UNIT_WORD})?|tons|tonnes)$`),
    ],
  },
  vehicleReg: {
    type: 'identifier',
    maxLength: 40,
    headerPatterns: [
      /^(truck|vehicle|veh|horse|lorry)?(reg|(licence|no)?plate)(no)?$/,
      /^(truck|vehicle|veh|horse|lorry)(no|id)?$/,
    ],
  },
  firstWeightT: {
    type: 'weight',
    headerPatterns: [
      buildWeightPattern('gross|brutt?o'),
      buildWeightPattern('first|1st'),
      /^(weight|mass)(1|in)$/,
    ],
  },
  secondWeightT: {
    type: 'weight',
    headerPatterns: [
      buildWeightPattern('tare|tarr?a'),
      buildWeightPattern('second|2nd'),
      /^(weight|mass)(2|out)$/,
    ],
  },
};

/** Beside a tare column and no gross column, a column that is only called "Weight" may be the gross. */
function isNetColumnAmbiguous({ weightT, firstWeightT, secondWeightT }) {
  return Boolean(weightT && secondWeightT && !firstWeightT) && !/net|payload/i.test(weightT);
}

/** Either weighing can be the heavier one. Null for an unfinished weighing. */
function subtractWeighings({ firstWeightT, secondWeightT }) {
  if (firstWeightT === null || secondWeightT === null) return null;
  return Math.abs(toKilograms(firstWeightT) - toKilograms(secondWeightT)) / 1000 || null;
}

function toTicketRow({ rowNumber, values, errors }, columns) {
  const unusedFields = columns.weightT ? ['firstWeightT', 'secondWeightT'] : ['weightT'];
  const weightT = columns.weightT ? values.weightT : subtractWeighings(values);
  const row = { rowNumber, ticketNo: values.ticketNo, weightT, vehicleReg: values.vehicleReg };

  const error = errors.find(({ field }) => !unusedFields.includes(field));
  if (error) return { ...row, error };
  return weightT === null ? { ...row, error: { field: 'weightT', code: 'missing_value', text: '' } } : row;
}

/** Converts the rows of a result of `readSpreadsheet` to rows for `matchTickets`. */
export function toTicketTable(table, chosenColumns) {
  const isNetUnknown = !chosenColumns.has('weightT') && isNetColumnAmbiguous(table.columns);
  const columns = isNetUnknown ? { ...table.columns, weightT: null } : table.columns;
  return { ...table, columns, rows: table.rows.map((row) => toTicketRow(row, columns)) };
}

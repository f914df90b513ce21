// The functions that `pdfWorkers.renderPdf` can call in its worker thread.
export { renderDeliveryRecord } from './deliveryRecord.js';
export { renderStatement } from './statementPdf.js';

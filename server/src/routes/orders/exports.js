import { Router } from 'express';
import {
  exportOrderTickets,
  exportStatementCsv,
  exportStatementPdf,
  exportStatementTickets,
} from '../../services/orders/exports.js';
import { handleExport, sendFile } from '../exports.js';

const EXPORTS_BY_PATH = {
  '/orders/:id/tickets.zip': exportOrderTickets,
  '/statements/:id/statement.pdf': exportStatementPdf,
  '/statements/:id/statement.csv': exportStatementCsv,
  '/statements/:id/tickets.zip': exportStatementTickets,
};

export function createOrderExportsRouter(dependencies) {
  const router = Router();
  for (const [path, exportFile] of Object.entries(EXPORTS_BY_PATH)) {
    router.get(
      path,
      handleExport(dependencies, async (request, response, signal) => {
        const { sizeBytes, ...file } = await exportFile(
          dependencies,
          request.user,
          request.params.id,
          signal,
        );
        // The app shows the progress of a download whose length it knows.
        if (sizeBytes) response.set('Content-Length', sizeBytes);
        await sendFile(response, file);
      }),
    );
  }
  return router;
}

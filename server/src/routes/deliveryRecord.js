import { Router } from 'express';
import { exportDeliveryRecord } from '../services/deliveryRecord.js';
import { handleExport, sendFile } from './exports.js';

export function createDeliveryRecordRouter(dependencies) {
  return Router().get(
    '/jobs/:id/delivery-record.pdf',
    handleExport(dependencies, async (request, response, signal) => {
      await sendFile(
        response,
        await exportDeliveryRecord(dependencies, request.user, request.params.id, signal),
      );
    }),
  );
}

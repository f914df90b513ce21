import { createOrderExportsRouter } from './exports.js';
import { createOrdersRouter } from './orders.js';
import { createStatementsRouter } from './statements.js';
import { createTicketsRouter } from './tickets.js';

export function createOrderRouters(dependencies) {
  return [
    createOrdersRouter(dependencies),
    createStatementsRouter(dependencies),
    createTicketsRouter(dependencies),
    createOrderExportsRouter(dependencies),
  ];
}

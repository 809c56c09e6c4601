import { expect, it } from 'vitest';

import { routes } from '../../src/modules.js';

it('gives each route its own operationId', () => {
  const operationIds = routes.map((route) => route.contract.operationId);

  expect(operationIds).toEqual([...new Set(operationIds)]);
});

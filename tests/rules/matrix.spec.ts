import { paths } from '@/domain/store/paths';

import type { Sandbox } from '../support/sandbox';
import { allowedAmong, type Attempts, expect, test } from './cast';
import { MATRIX, type Operation, type Row } from './matrix';

const pathOf = (row: Row) => `${row.in.path}/${row.doc.id}`;

/** Tries each operation as each role, and puts the document back after every write that got through. */
async function whatIsOpen({ db }: Sandbox, devices: Record<string, Attempts>, row: Row) {
  const path = pathOf(row);
  const store = () => db.doc(path).set(row.doc);
  const remove = () => db.doc(path).delete();
  const whoMay = (attempt: (device: Attempts) => Promise<boolean>, undo?: () => Promise<unknown>) =>
    allowedAmong(devices, async (device) => {
      const allowed = await attempt(device);
      if (allowed) await undo?.();
      return allowed;
    });

  await remove();
  const create = await whoMay((device) => device.set(path, row.doc), remove);
  await store();
  const open: Record<Operation, string[]> = {
    create,
    get: await whoMay((device) => device.get(path)),
    list: await whoMay((device) => device.list(row.in.path, ...(row.where ?? []))),
    update: await whoMay((device) => device.update(path, row.change ?? row.doc), store),
    delete: await whoMay((device) => device.delete(path), store),
  };
  return Object.fromEntries(Object.entries(open).filter(([, roles]) => roles.length > 0));
}

test.beforeEach(({ sandbox }) =>
  Promise.all(Object.values(MATRIX).map((row) => sandbox.db.doc(pathOf(row)).set(row.doc))),
);

test('each collection is open to exactly the people and operations in the matrix', async ({
  sandbox,
  as,
}) => {
  test.slow();
  for (const [name, row] of Object.entries(MATRIX)) {
    expect.soft(await whatIsOpen(sandbox, as, row), name).toEqual(row.open);
  }
});

test('a deleted account reaches nothing of its own but the news that it is gone', async ({
  sandbox,
  as: { owner },
}) => {
  const { access, ...others } = MATRIX;
  await sandbox.update(paths.access.doc('owner'), { active: false });

  for (const [name, row] of Object.entries(others)) {
    expect.soft(await whatIsOpen(sandbox, { owner }, row), name).toEqual({});
  }
  expect(await owner.get(pathOf(access))).toBe(true);
  expect(await owner.update(pathOf(access), { active: true })).toBe(false);
});

test('a newcomer can learn that they have no account yet', async ({ as }) => {
  expect(await as.newcomer.get(paths.access.doc('newcomer'))).toBe(true);
});

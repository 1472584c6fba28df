import * as fc from 'fast-check';

import { createSampleBackupFile } from '../../../test/sample-data';
import { getExpectedUserData, getUserData, MINIMAL_EXPORT } from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { userDataArbitrary } from '../../../test/user-data-arbitrary';
import { replaceUserData } from '../../database/user-data-repository';
import { BackupFileError } from '../../domain/backup/backup-file';
import { exportData } from './export';
import { pickBackupFile } from './pick-backup-file';
import { restoreBackupFile } from './restore';

const SEED = 20270108;
const BOUNDARY_VALUES = [
  undefined,
  null,
  '',
  0,
  -1,
  24,
  60,
  1e21,
  true,
  [],
  {},
  'missed',
  'rotate',
];

/** Returns the restored file, or null when validation rejects it. */
async function pickAndRestore(dependencies, text) {
  dependencies.fileTransfer.fileToPick = { text };
  try {
    const file = await pickBackupFile(dependencies);
    await restoreBackupFile(dependencies, file);
    return file;
  } catch (error) {
    if (error instanceof BackupFileError) return null;
    throw error;
  }
}

/** Returns the parent and key of every value in `json`. */
function listNodes(json) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.keys(json).flatMap((key) => [{ parent: json, key }, ...listNodes(json[key])]);
}

function createMutationArbitrary(fileText) {
  const offset = fc.noBias(fc.nat(fileText.length - 1));
  const nodeIndex = fc.noBias(fc.nat(listNodes(JSON.parse(fileText)).length - 1));
  const value = fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.string(), fc.jsonValue());

  function replaceNode(index, getValue) {
    const json = JSON.parse(fileText);
    const nodes = listNodes(json);
    const { parent, key } = nodes[index];
    parent[key] = getValue(nodes.findLast((node) => node.key === key).parent[key]);
    return JSON.stringify(json);
  }

  const truncation = offset.map((end) => fileText.slice(0, end));
  const characterEdit = fc
    .tuple(offset, fc.nat(3), fc.string({ maxLength: 2 }))
    .map(([start, count, text]) => fileText.slice(0, start) + text + fileText.slice(start + count));
  const valueEdit = fc
    .tuple(nodeIndex, value)
    .map(([index, newValue]) => replaceNode(index, () => newValue));
  const duplication = nodeIndex.map((index) =>
    replaceNode(index, (lastValueOfKey) => lastValueOfKey),
  );
  return fc.oneof(truncation, characterEdit, { arbitrary: valueEdit, weight: 4 }, duplication);
}

test('an export restored on another phone preserves any data', async () => {
  const source = createTestDependencies();
  const target = createTestDependencies();

  const property = fc.asyncProperty(userDataArbitrary, async (userData) => {
    await replaceUserData(source.userDatabase, userData);

    await exportData(source);
    await pickAndRestore(target, source.fileTransfer.sharedFiles.at(-1).text);

    expect(await getUserData(target)).toEqual(getExpectedUserData(target, userData));
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('each of 1,000 mutated files restores whole or changes nothing', async () => {
  const dependencies = createTestDependencies();
  const endTime = dependencies.clock.getCurrentTime();
  const sampleFile = await createSampleBackupFile(dependencies, { yearCount: 1 / 365, endTime });
  await restoreBackupFile(dependencies, sampleFile);
  await exportData(dependencies);
  const fileTexts = [MINIMAL_EXPORT, dependencies.fileTransfer.sharedFiles[0].text];
  let restoreCount = 0;

  const mutatedText = fc.oneof(...fileTexts.map(createMutationArbitrary));
  const property = fc.asyncProperty(mutatedText, async (text) => {
    const previousData = await getUserData(dependencies);

    const file = await pickAndRestore(dependencies, text);

    const userData = await getUserData(dependencies);
    expect(userData).toEqual(file ? getExpectedUserData(dependencies, file) : previousData);
    if (file === null) return;
    restoreCount += 1;
    for (const listName of ['customPrayers', 'schedules', 'sessions']) {
      expect(userData[listName]).toHaveLength(JSON.parse(text)[listName].length);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
  expect(restoreCount).toBeGreaterThan(100);
  expect(restoreCount).toBeLessThan(900);
});

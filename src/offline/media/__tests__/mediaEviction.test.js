import { MAX_OPTIONAL_AGE_MS, MAX_OPTIONAL_SIZE_BYTES, selectFilesToEvict } from '../mediaEviction';

const CURRENT_TIME_MS = Date.parse('2027-01-08T06:00:00Z');

function buildSavedFile(objectKey, { sizeBytes = 1000, ageMs = 0 } = {}) {
  return { objectKey, sizeBytes, modifiedAtMs: CURRENT_TIME_MS - ageMs };
}

function listEvictedKeys(
  files,
  { requiredKeys = [], referencedKeys = files.map((file) => file.objectKey) } = {},
) {
  const state = {
    requiredKeys: new Set(requiredKeys),
    referencedKeys: new Set(referencedKeys),
    currentTimeMs: CURRENT_TIME_MS,
  };
  return selectFilesToEvict(files, state).map((file) => file.objectKey);
}

test('evicts a file that no record refers to', () => {
  const files = [buildSavedFile('referenced'), buildSavedFile('orphaned')];

  expect(listEvictedKeys(files, { referencedKeys: ['referenced'] })).toEqual(['orphaned']);
});

test('evicts an optional file past the age limit', () => {
  const files = [buildSavedFile('old', { ageMs: MAX_OPTIONAL_AGE_MS + 1 }), buildSavedFile('new')];

  expect(listEvictedKeys(files)).toEqual(['old']);
});

test('evicts the oldest optional file past the size limit', () => {
  const sizeBytes = MAX_OPTIONAL_SIZE_BYTES / 2;
  const files = [3, 1, 2].map((ageMs) => buildSavedFile(`age-${ageMs}`, { sizeBytes, ageMs }));

  expect(listEvictedKeys(files)).toEqual(['age-3']);
});

test('keeps a required file past both limits', () => {
  const file = buildSavedFile('licence', {
    sizeBytes: MAX_OPTIONAL_SIZE_BYTES + 1,
    ageMs: MAX_OPTIONAL_AGE_MS + 1,
  });

  expect(listEvictedKeys([file], { requiredKeys: ['licence'] })).toEqual([]);
});

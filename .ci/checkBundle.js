const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const standIns = sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source));

assert.ok(sources.includes('/src/platform/location.ts'), 'The bundle lacks the phone’s services');
assert.deepEqual(standIns, []);
console.log(`${process.argv[2]}: ${sources.length} modules, no stand-ins`);

import { spawnSync } from 'node:child_process';
import path from 'node:path';

const sample = (name) => path.join(__dirname, '../public/slicer-samples', name);

test('the real engine reads the sample screens, and carries on after a file that is no picture', () => {
  const expected = [
    { file: __filename, minutes: null, grams: null, sure: false },
    { file: sample('cura-photo.jpg'), minutes: 298, grams: 38, sure: true },
    { file: sample('prusaslicer-photo.jpg'), minutes: 83, grams: 16.12, sure: true },
    { file: sample('prusaslicer-two-colors.jpg'), minutes: 180, grams: 28.55, sure: true },
    { file: sample('prusaslicer-time-only.png'), minutes: 83, grams: null, sure: false },
  ];
  const args = [path.join(__dirname, 'run.js'), 'scan', ...expected.map(({ file }) => file)];
  const { stdout, status } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual(expected);
  expect(status).toBe(1);
});

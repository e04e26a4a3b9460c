import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSkills } from './skills.js';

const CASES = [
  ['Figma, canva; figma', ['Figma', 'canva']],
  ['Excel,,  Power   BI , ', ['Excel', 'Power BI']],
  ['- Wiring\n- Solar\r\n• Inverters', ['Wiring', 'Solar', 'Inverters']],
  ['Sewing, beading, and embroidery.', ['Sewing', 'beading', 'embroidery']],
  ['UI/UX | C# | C++ | .NET | Node.js', ['UI/UX', 'C#', 'C++', '.NET', 'Node.js']],
  ['#branding, Android', ['branding', 'Android']],
  ['\u200bÀdìrẹ，Figma', ['Àdìrẹ', 'Figma']],
  [' , ; ', []],
];

for (const [text, expectedSkills] of CASES) {
  test(`parseSkills reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseSkills(text), expectedSkills);
  });
}

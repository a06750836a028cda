import fs from 'node:fs';
import { expect, test } from '@playwright/test';
import { bundleOf, compileForHermes } from '../../mobile/scripts/nativeBundles.mjs';
import { LACKING_USE } from './host/engine';
import { PLATFORMS } from './host/phone';

for (const platform of PLATFORMS) {
  test(`Hermes compiles the ${platform} bundle`, () => {
    // The optimizer would take ten times as long.
    const bytecode = compileForHermes(platform, '-O0');
    test.skip(!bytecode, "Hermes' compiler has no build for this machine");
    expect(fs.statSync(bytecode!).size).toBeGreaterThan(1e6);
  });

  test(`the ${platform} bundle names no built-in that Hermes lacks`, () => {
    const lines = fs.readFileSync(bundleOf(platform), 'utf8').split('\n');
    expect(lines.filter((line) => LACKING_USE.test(line))).toEqual([]);
  });
}

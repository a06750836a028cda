import fs from 'node:fs';
import { findProgram } from './programs.mjs';
import { inRoot, run } from './run.mjs';

const NEWEST_MAJOR = 26;

/** The newest Node that the product supports: the one in NEWEST_NODE, this one, or conda-forge's. */
export async function newestNode() {
  if (process.env.NEWEST_NODE) return process.env.NEWEST_NODE;
  if (parseInt(process.versions.node) >= NEWEST_MAJOR) return process.execPath;
  const folder = inRoot(`.cache/node-${NEWEST_MAJOR}`);
  const program = `${folder}/bin/node`;
  if (fs.existsSync(program)) return program;
  if (!findProgram('micromamba'))
    throw new Error(`Name a Node ${NEWEST_MAJOR} in NEWEST_NODE, or install micromamba.`);
  await run('micromamba', [
    'create',
    '-q',
    '-y',
    '-p',
    folder,
    '-c',
    'conda-forge',
    `nodejs=${NEWEST_MAJOR}`,
  ]);
  return program;
}

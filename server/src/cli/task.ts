import { readConfig } from '../platform/config';
import { openContext, type OpenContext } from '../services/context';
import { claimData, modeOfFolder } from './installation';

/** The demo's defaults stand in for the other settings, which are not needed to find the folder. */
export const dataFolder = () => readConfig({ DATA_DIR: process.env.DATA_DIR }, 'demo').dataDir;

/** Runs an operator's task with the server's own settings. On the demo's folder those are the demo's. */
export async function runTask(task: (context: OpenContext) => Promise<void>) {
  const context = await openContext(readConfig(process.env, modeOfFolder(dataFolder()) ?? 'serve'));
  try {
    await claimData(context);
    await task(context);
  } finally {
    await context.close();
  }
}

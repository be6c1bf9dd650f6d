// Runs a job while fixes arrive, and sends itself SIGKILL before statement number killIndex.
import { writeSync } from 'node:fs';

import { recordFixes } from '@/location/record-fixes';

import { openNodeHistory } from '../../dev/node/history';
import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { JOBS, LIVE_FIXES } from './jobs';

async function runUntilKilled([filePath, jobName, killIndex]: string[]) {
  const connection = openNodeConnection(filePath);
  let statementIndex = 0;
  const execute = (sql, params) => {
    if (statementIndex++ === Number(killIndex)) {
      process.kill(process.pid, 'SIGKILL');
    }
    return connection.execute(sql, params);
  };
  const history = await openNodeHistory({
    connection: { ...connection, execute },
  });

  async function recordAndAcknowledge() {
    for (const fix of LIVE_FIXES) {
      await recordFixes(history, [fix]);
      writeSync(process.stdout.fd, `${fix.timestamp}\n`);
      await new Promise(resolve => setTimeout(resolve));
    }
  }

  await Promise.all([JOBS[jobName](history), recordAndAcknowledge()]);
}

void runUntilKilled(process.argv.slice(2));

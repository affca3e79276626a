import { describe, expect, it } from 'vitest';

import { loadContext } from '@test/loadContext';

import { createBackupJob } from './backupJob';

describe('runStage', () => {
  it('lets a timer run once the items have taken 8 ms', async () => {
    const context = await loadContext();
    const events = [];
    setTimeout(() => events.push('timer'), 0);

    await createBackupJob(context).runStage('addingPhotos', ['a', 'b', 'c'], (item) => {
      context.services.clock.advanceBy(4);
      events.push(item);
    });

    expect(events).toEqual(['a', 'b', 'timer', 'c']);
  });

  it('reports the completed percentage before each item', async () => {
    const percentages = [];
    const onProgress = ({ percent }) => percentages.push(percent);
    const job = createBackupJob(await loadContext(), { onProgress });

    await job.runStage('addingPhotos', ['a', 'b', 'c', 'd'], () => {});

    expect(percentages).toEqual([0, 25, 50, 75]);
  });

  it('reports 100 times for 2,000 items', async () => {
    const reports = [];
    const job = createBackupJob(await loadContext(), {
      onProgress: (report) => reports.push(report),
    });

    await job.runStage('addingPhotos', Array.from({ length: 2000 }), () => {});

    expect(reports).toHaveLength(100);
  });
});

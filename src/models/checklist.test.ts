import { describe, expect, it } from 'vitest';

import { buildChecklist } from './checklist';

describe('buildChecklist', () => {
  it('counts exactAlarms on a phone with alarm settings', () => {
    expect(buildChecklist(['straw', 'exactAlarms'], true)).toMatchObject({
      doneCount: 2,
      totalCount: 21,
    });
  });

  it('ignores a stored exactAlarms key on a phone without alarm settings', () => {
    expect(buildChecklist(['straw', 'exactAlarms'], false)).toMatchObject({
      doneCount: 1,
      totalCount: 20,
    });
  });
});

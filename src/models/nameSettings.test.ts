import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { nameSettingsEntries } from './nameSettings';

describe('nameSettingsEntries', () => {
  it('gives empty lists to stored settings that lack them', () => {
    expect(v.parse(v.object(nameSettingsEntries), {})).toEqual({
      shortlistedNames: [],
      reportedNames: [],
    });
  });
});

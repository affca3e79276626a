import { describe, expect, it } from 'vitest';

import { buildMarkup } from './markup';

describe('buildMarkup', () => {
  it('escapes interpolated text', () => {
    expect(buildMarkup`<p>${`<i>"A" & 'B'`}</p>`.source).toBe(
      '<p>&lt;i&gt;&quot;A&quot; &amp; &#39;B&#39;</p>',
    );
  });

  it('does not escape nested markup again', () => {
    expect(buildMarkup`<ul>${[buildMarkup`<li>${'&'}</li>`]}</ul>`.source).toBe(
      '<ul><li>&amp;</li></ul>',
    );
  });

  it('omits false and undefined but keeps 0', () => {
    expect(buildMarkup`${false}${undefined}${0}`.source).toBe('0');
  });
});

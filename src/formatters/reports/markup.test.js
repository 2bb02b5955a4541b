import { markup } from './markup';

describe('markup', () => {
  it('escapes the markup characters of a value', () => {
    expect(markup`<p>${`<b a="1">&'`}</p>`.source).toBe('<p>&lt;b a=&quot;1&quot;&gt;&amp;&#39;</p>');
  });

  it('inserts nested templates without escaping them again', () => {
    const items = ['a&b', 'c'].map((text) => markup`<li>${text}</li>`);

    expect(markup`<ul>${items}</ul>`.source).toBe('<ul><li>a&amp;b</li><li>c</li></ul>');
  });

  it('omits false and keeps zero', () => {
    expect(markup`${false}|${0}`.source).toBe('|0');
  });
});

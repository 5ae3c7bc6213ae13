import { convertMarkdownToText } from './markdown';

it('converts Markdown to text without markup or URLs', () => {
  const markdown =
    '# Sky\n\nIt is **blue** & `clear`, see [this](https://example.org).\n\n- one\n- two\n\n|a|b|\n|-|-|\n|1|2|';
  expect(convertMarkdownToText(markdown)).toBe('Sky\nIt is blue & clear, see this.\none\ntwo\na, b\n1, 2');
});

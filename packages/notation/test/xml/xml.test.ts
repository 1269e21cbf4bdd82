import fc from 'fast-check';
import { validateXML } from 'xmllint-wasm';
import { describe, expect, it } from 'vitest';
import {
  decodeXml,
  escapeXml,
  finish,
  outlineXml,
  parseOutlined,
  parseOutlinedExactly,
  sharingParser,
} from '../../src/formats/xml';
import { storableText } from '../../src/model';
import { refusalOf } from '../musil/support';

const outline = (text, wanted = []) => finish(outlineXml(text, wanted));
const parse = (text) => parseOutlinedExactly(text, outline(text));

const WELL_FORMED = [
  '<a><note><b c="1">x</b></note><note d="2"><b c="1">x</b></note><note><note/></note ><note><note></note></note></a>',
  '<a/>',
  '<a><b id="1" c="x>y"/><b id="2" c="x>longer" d=""/></a>',
  '\uFEFF<?xml version="1.0"?>\r\n<a b = \'">\' ></a >\n<!-- end -->',
  '<!DOCTYPE a [<!ENTITY my-name "a > b"><!-- it\'s > --><!ENTITY x SYSTEM "x.xml">]><a b="&my-name;">&my-name;</a>',
  "<a><?viewer it's & <here>?><![CDATA[ & <b> ]]><!-- & ]]> --></a>",
  '<a><constructor prototype="1" __proto__="2"><__proto__/></constructor><toString/></a>',
  '<楽譜 属性="値">&#x1F3B5;&#9;</楽譜>',
];

const MALFORMED = [
  ['', '空'],
  ['plain text', 'XML形式'],
  ['<a/><a/>', '余分'],
  ['<a/>junk', '余分'],
  ['<a></a></a>', '余分'],
  ['<a>\n\n<b></a>', '3行目が壊れています（<b>が閉じられていません'],
  ['<a></ab>', '<a>が閉じられていません'],
  ['<a><b id="1" c="x>"/><b id="2" c="x>" c=""/></a>', '壊れています'],
  ['<a><b id="1" c=""/><b id="2" c="" id="3"/></a>', '壊れています'],
  ['<a><b>', '途中で切れて'],
  ['<a><b c="', '途中で切れて'],
  ['<a><!-- b', '途中で切れて'],
  ['<a b="1" b="2"/>', '属性「b」が重複'],
  ['<a b="1"c="2"/>', 'タグ'],
  ['<a><b><c d="1" e="2" d="3"/></b></a>', '属性「d」が重複'],
  ['<a><b><c>x</cc></b></a>', '<c>が閉じられていません'],
  ['<a><b><c>]]></c></b></a>', 'タグ'],
  ['<a><b><c d="R&B"/></b></a>', '&'],
  ['<a b=1/>', 'タグ'],
  ['<a b="<"/>', 'タグ'],
  ['<a>]]></a>', 'タグ'],
  ['<a><!-- b -- c --></a>', 'タグ'],
  ['<a b="R&B"/>', '&'],
  ['<a>&nbsp;</a>', '&'],
  ['<a>&#0;</a>', '&'],
  ['<a>&#xD800;</a>', '&'],
  ['<a>&#x110000;</a>', '&'],
  ['<a>\u0001</a>', '使えない文字'],
  ['\n<?xml version="1.0"?><a/>', 'XML宣言'],
];

describe('well-formedness', () => {
  it.each(WELL_FORMED)('accepts and parses %j', (text) => {
    expect(parse(text).name).toMatch(/^(a|楽譜)$/);
  });

  it.each(MALFORMED)('refuses %j with its cause', (text, cause) => {
    expect(refusalOf(() => outline(text))).toContain(cause);
  });

  it('agrees with libxml2 on damaged documents', async () => {
    const original = `<a b="1" c='&amp;'>x &lt; y<!-- c --><d e="f"/><?p q?><![CDATA[<&]]><g>&#65;</g></a>`;
    const damage = fc.tuple(fc.nat(original.length), fc.nat(2), fc.constantFrom('', ...'<>&"\'/=-?!]; b'));
    const texts = fc
      .sample(damage, 400)
      .map(([at, removed, added]) => original.slice(0, at) + added + original.slice(at + removed));
    const xml = texts.map((contents, index) => ({ fileName: `f${index}.xml`, contents }));
    const schema = '<schema xmlns="http://www.w3.org/2001/XMLSchema"><element name="a"/></schema>';
    const { rawOutput } = await validateXML({ xml, schema }).catch((error) => ({ rawOutput: error.message }));
    const rejected = (_, index) => new RegExp(`f${index}\\.xml:\\d+: parser error`).test(rawOutput);
    expect(texts.filter(rejected).length).toBeGreaterThan(100);
    expect(texts.filter((text) => refusalOf(() => parse(text)))).toEqual(texts.filter(rejected));
  });

  it('never expands an entity that a DOCTYPE declares', () => {
    const element = parse('<!DOCTYPE a [<!ENTITY b "expanded">]><a c="&b;">&b;&amp;b;</a>');
    expect([element.text, element.attributes.c]).toEqual(['&b;&b;', '&b;']);
  });
});

describe('text', () => {
  it('reads any escaped text back as it was, in content and in attributes', () => {
    const anyText = fc.string({
      unit: fc.oneof(fc.constantFrom(...'<>&"\' \t\r\n0]'), fc.string({ unit: 'binary' })),
    });
    fc.assert(
      fc.property(anyText, (text) => {
        const element = parse(`<a b="${escapeXml(text)}" c='${escapeXml(text)}'>${escapeXml(text)}</a>`);
        const expected = storableText(text);
        expect([element.text, element.attributes.b, element.attributes.c]).toEqual([
          expected,
          expected,
          expected,
        ]);
      }),
    );
  });

  it('takes CDATA literally', () => {
    expect(parse('<a>&lt;<![CDATA[&lt;]]></a>').text).toBe('<&lt;');
  });
});

describe('encodings', () => {
  const declared = (encoding) => Buffer.from(`<?xml version="1.0" encoding="${encoding}"?><a>`);

  it.each([
    ['Shift_JIS', [0x8b, 0xc8], '曲'],
    ['EUC-JP', [0xb6, 0xca], '曲'],
    ['ISO-8859-1', [0xe9], 'é'],
  ])('reads %s and corrects the declaration', (encoding, bytes, text) => {
    const file = Buffer.concat([declared(encoding), Buffer.from(bytes), Buffer.from('</a>')]);
    expect(decodeXml(file)).toBe(`${declared('UTF-8')}${text}</a>`);
  });

  it('refuses bytes that are not in the declared encoding instead of garbling them', () => {
    const file = Buffer.concat([declared('UTF-8'), Buffer.from([0x8b, 0xc8]), Buffer.from('</a>')]);
    expect(refusalOf(() => decodeXml(file))).toContain('文字コード');
  });
});

it('shares what repeats, and still reads what the library reads', () => {
  const name = fc.constantFrom('a', 'ab', 'note');
  const attributes = fc.constantFrom('', ' ', ' number="1"', ` b='/>' c = "&lt;\n"`, ' __proto__="1" id="2"');
  const { element } = fc.letrec((tie) => ({
    element: fc
      .tuple(name, attributes, fc.option(tie('content')), fc.constantFrom('', '', '', '', '', ' '))
      .map(([tag, own, inner, gap]) =>
        inner === null ? `<${tag}${own}/>` : `<${tag}${own}>${inner}</${tag}${gap}>`,
      ),
    content: fc.oneof(
      { maxDepth: 6 },
      fc.constantFrom('', ' ', 'x', '&amp;', 'x<a/>y', '<!-- </a> -->', '<![CDATA[</a>]]>'),
      { arbitrary: fc.array(tie('element'), { maxLength: 3 }).map((all) => all.join('\n ')), weight: 4 },
    ),
  }));
  const plain = ({ name, attributes, children, text }) => [
    name,
    { ...attributes },
    children.map(plain),
    text,
  ];
  fc.assert(
    fc.property(fc.array(element, { maxLength: 4 }), (elements) => {
      const text = `<m>${[...elements, ...elements].join('')}</m>`;
      expect(plain(sharingParser(text)(outline(text)))).toEqual(plain(parseOutlined(text, outline(text))));
    }),
    { numRuns: 300 },
  );
});

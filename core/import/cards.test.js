import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {parseCards} from '../index.js';
import {IMPORT_LIMITS} from './index.js';

const sides = (text, options) =>
  parseCards(text, options).cards.map(({front, back}) => [front, back]);
const PETS = [
  ['chat', 'cat'],
  ['chien', 'dog'],
];

test('gives cards and skipped lines in the documented shape', () => {
  assert.deepEqual(
    parseCards('voler\tto fly; to steal\n\nseul\n Voler \tagain'),
    {
      cards: [{front: 'voler', back: 'to fly; to steal', example: null}],
      skipped: [
        {line: 3, reason: 'back_empty'},
        {line: 4, reason: 'repeat'},
      ],
    },
  );
});

describe('the same two cards, as people save them', () => {
  const forms = {
    commas: 'chat,cat\nchien,dog',
    semicolons: 'chat;cat\r\nchien;dog\r\n',
    'padded pipes': 'chat | cat\nchien | dog',
    dashes: 'chat - cat\nchien - dog',
    'equals signs': 'chat = cat\nchien = dog',
    'mixed line ends': 'chat\tcat\r\r\nchien\tdog\n',
    'a byte-order mark and a header':
      '\ufeff"Front","Back"\n"chat","cat"\n"chien","dog"',
    'a title and empty rows':
      'Week 3;\n;\nMot;Traduction\nchat;cat\n;\nchien;dog\n;\n',
    'a title with a comma': 'Pets, week 3\n\nWord,Meaning\nchat,cat\nchien,dog',
    'languages as headings': 'Français\tEnglish\nchat\tcat\nchien\tdog',
    'Persian headings': 'کلمه\tمعنی\nchat\tcat\nchien\tdog',
    'columns in another order':
      'id,English translation,French word\n1,cat,chat\n2,dog,chien',
    'two files joined': 'Front,Back\nchat,cat\nFront,Back\nchien,dog',
    'an empty first column': ',chat,cat\n,chien,dog',
    'a third column': 'chat\tcat\tcredit\nchien\tdog\tcredit',
    "Excel's separator line": 'sep=;\nchat;cat\nchien;dog',
    'spaces before quotes': 'chat, "cat"\nchien, "dog" ',
    arrows: 'chat => cat\nchien => dog',
    'Chinese commas': 'chat，cat\nchien，dog',
    'dashes that a word processor changed': 'chat - cat\nchien\u00a0– dog',
    'a numbered list': '1. chat: cat\n2. chien: dog',
    'Persian numbers': '۱) chat - cat\n۲) chien - dog',
    'bullets from a document': '•\tchat - cat\n•\tchien - dog',
    'a list from a chat': '- **chat** – cat\n- **chien** – dog',
    'a Markdown table':
      '```md\n| A | B |\n| :--- | --- |\n| chat | cat |\n| chien | dog |\n```',
    'columns lined up with tabs': 'chat\t\tcat\nchien\tdog',
    'a column of row numbers': '7\tchat\tcat\n8\tchien\tdog',
    'Spanish headings': 'Francés,Significado\nchat,cat\nchien,dog',
    'Google Translate': 'French,English,chat,cat\nFrench,English,chien,dog',
    Anki: '#separator:Tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n"a#1"\tBasic\tFrench\t<b>chat</b>[sound:chat.mp3]\tcat&nbsp;\tpet\nb2\tBasic\tFrench\tchien\t<div>dog</div>\t',
  };
  for (const [name, text] of Object.entries(forms)) {
    test(name, () => {
      assert.deepEqual(sides(text), PETS);
      assert.deepEqual(parseCards(text).skipped, []);
    });
  }
});

describe('text that only looks like structure', () => {
  const cases = [
    ['voler,to fly; to steal', ['voler', 'to fly; to steal']],
    ['voler;to fly, to steal', ['voler', 'to fly, to steal']],
    ['voler - to fly, to steal', ['voler', 'to fly, to steal']],
    ['voler,to fly, to steal\nchat,cat', ['voler', 'to fly, to steal']],
    ['Bonjour, Monsieur|Hello, Sir', ['Bonjour, Monsieur', 'Hello, Sir']],
    ['"a;b","c;d"', ['a;b', 'c;d']],
    ['"a|b","c\td"', ['a|b', 'c\td']],
    [
      'Word,Meaning\nvoler,fly|steal\nlouer,rent|praise',
      ['voler', 'fly|steal'],
    ],
    ['French\tfrançais', ['French', 'français']],
    ['word\tmot', ['word', 'mot']],
    ['Oui, merci,yes please\nchat,cat', ['Oui, merci', 'yes please']],
    ['1,un\n2,deux', ['1', 'un']],
    ['1.\tpremier\n2.\tdeuxième', ['1.', 'premier']],
    ['- Ça va ?\t- Fine\nchat\tcat', ['- Ça va ?', '- Fine']],
    ['-ment,-ly\n-eur,-er', ['-ment', '-ly']],
    ['#1\tnuméro un', ['#1', 'numéro un']],
    ['a < b > c\tR&D', ['a < b > c', 'R&D']],
    ['#html:false\n<b>x</b>\t&amp;', ['<b>x</b>', '&amp;']],
    ['#html:true\nfront\tback', ['front', 'back']],
    ['un<br>deux\t&lt;b&gt; &eacute;', ['un\ndeux', '<b> é']],
  ];
  for (const [text, first] of cases) {
    test(JSON.stringify(text), () => assert.deepEqual(sides(text)[0], first));
  }
  test('a pair of headings further down is a card', () =>
    assert.equal(sides('up,down\nfront,back\nin,out').length, 3));
});

test('a stray quote takes no other row with it', () => {
  assert.deepEqual(
    sides('"Oui", dit-il\tyes\n"non\tno\nécran\t5" screen\n"a ""b"""\tc'),
    [
      ['"Oui", dit-il', 'yes'],
      ['"non', 'no'],
      ['écran', '5" screen'],
      ['a "b"', 'c'],
    ],
  );
});

test('a row with more cells than the header is skipped, not cut short', () => {
  assert.deepEqual(parseCards('Word,Meaning\nvoler,fly,steal\nchat,cat,'), {
    cards: [{front: 'chat', back: 'cat', example: null}],
    skipped: [{line: 2, reason: 'cells_extra'}],
  });
});

test('lines are counted through a preamble and quoted line breaks', () => {
  const {cards, skipped} = parseCards('#separator:comma\n"a\nb",c\n\n,d');
  assert.equal(cards[0].front, 'a\nb');
  assert.deepEqual(skipped, [{line: 5, reason: 'front_empty'}]);
});

test('repeats follow the rule for fronts, in which accents count', () => {
  const {cards} = parseCards(
    "café,a\ncafe\u0301,b\nou,c\noù,d\nl’eau,e\nL'eau,f",
  );
  assert.deepEqual(
    cards.map(card => card.back),
    ['a', 'c', 'd', 'e'],
  );
});

test('options choose separators, columns, sides and the header', () => {
  assert.deepEqual(sides('chat::cat\nchien::dog', {separator: '::'}), PETS);
  assert.deepEqual(
    sides('chat/cat;chien/dog', {separator: '/', rowSeparator: ';'}),
    PETS,
  );
  assert.deepEqual(sides('cat,chat\ndog,chien', {swap: true}), PETS);
  assert.deepEqual(sides('A,B\nchat,cat\nchien,dog', {header: true}), PETS);
  assert.deepEqual(sides('front,back', {header: false}), [['front', 'back']]);
  assert.deepEqual(
    parseCards('1,chat,Un chat.,cat', {
      columns: {front: 1, back: 3, example: 2},
    }).cards,
    [{front: 'chat', back: 'cat', example: 'Un chat.'}],
  );
});

test('each limit is met exactly, and refused one past it', () => {
  const row = (...lengths) => lengths.map(length => 'x'.repeat(length)).join();
  const {cards, skipped} = parseCards(
    [
      'Front,Back,Example',
      row(501, 1, 1),
      row(1, 2001, 1),
      row(1, 1, 1001),
      row(500, 2000, 1000),
    ].join('\n'),
  );
  assert.equal(cards.length, 1);
  assert.deepEqual(
    skipped.map(({reason}) => reason),
    ['front_long', 'back_long', 'example_long'],
  );

  const full = Array.from(
    {length: IMPORT_LIMITS.rows},
    (_, n) => `${n},x`,
  ).join('\n');
  assert.equal(parseCards(`Front,Back\n${full}`).cards.length, 50_000);
  assert.deepEqual(parseCards(`${full}\none,more`), {
    cards: [],
    skipped: [{line: 50_001, reason: 'rows_limit'}],
  });
  assert.equal(
    parseCards('x'.repeat(IMPORT_LIMITS.bytes + 1)).skipped[0].reason,
    'file_large',
  );
});

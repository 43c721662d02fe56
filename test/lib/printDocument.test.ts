import { buildPrintDocument } from '../../lib/print/buildPrintDocument';
import { computeCardLayout } from '../../lib/print/cardLayout';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';

function buildDocument(eggOverrides, name = 'Garden') {
  const eggs = eggOverrides.map((overrides, index) => ({
    position: index + 1,
    clueText: 'I have two arms',
    photoUri: null,
    hint: null,
    color: 'pink',
    hunterName: null,
    label: 'Sofa',
    placementNote: null,
    pin: null,
    ...overrides,
  }));
  const html = buildPrintDocument({ name, eggs });
  const pages = html.split('<section ').slice(1);
  return {
    html,
    cardPages: pages.filter((page) => page.startsWith('class="page card-page"')),
    answerPages: pages.filter((page) => page.startsWith('class="page answer-page"')),
  };
}

const countMatches = (html, text) => html.split(text).length - 1;
const repeatToLength = (text, length) => Array.from(text.repeat(length)).slice(0, length).join('');

describe('clue cards', () => {
  test('a card shows its number, clue, hint and hunter', () => {
    const [page] = buildDocument([{ hint: 'You sit on me', hunterName: 'Maya' }]).cardPages;
    for (const text of ['1', 'I have two arms', 'You sit on me', 'Maya']) {
      expect(page).toContain(`>${text}<`);
    }
  });

  test('a card omits the hint and the turn when the egg has neither', () => {
    expect(buildDocument([{}]).cardPages[0]).not.toMatch(/class="(hint|turn)"/);
  });

  test('no answer appears before the answer sheet', () => {
    const { html } = buildDocument([{ placementNote: 'Under a cushion', pin: '004268' }]);
    expect(html.slice(0, html.indexOf('Answer sheet'))).not.toMatch(/Sofa|Under a cushion|004268/);
  });

  test('a clue keeps its line breaks', () => {
    expect(buildDocument([{ clueText: 'One\r\n\r\nTwo' }]).cardPages[0]).toContain('One\n\nTwo');
  });

  test('a photo clue shows its photo', () => {
    const { cardPages } = buildDocument([{ clueText: null, photoUri: PHOTO_URI }]);
    expect(cardPages[0]).toContain(`src="${PHOTO_URI}"`);
  });

  test('a missing photo is named on its card', () => {
    const { cardPages } = buildDocument([{ clueText: null }]);
    expect(cardPages[0]).toContain('Photo missing – retake in editor');
  });

  test('each page holds four cards', () => {
    const { cardPages } = buildDocument(Array(9).fill({}));
    expect(cardPages.map((page) => countMatches(page, '<article'))).toEqual([4, 4, 1]);
  });
});

describe('answer sheet', () => {
  test('a row shows the hiding spot, note, hunter and PIN', () => {
    const egg = { placementNote: 'Under a cushion', hunterName: 'Maya', pin: '0042' };
    const [page] = buildDocument([egg]).answerPages;
    for (const text of ['Sofa', 'Under a cushion', 'Maya', '0042']) {
      expect(page).toContain(`>${text}<`);
    }
  });

  test('the hunter and PIN columns are absent when no egg uses them', () => {
    expect(buildDocument([{}]).answerPages[0]).not.toMatch(/>(Hunter|PIN)</);
  });

  test('60 eggs continue over numbered pages', () => {
    const { answerPages } = buildDocument(Array(60).fill({}));
    expect(answerPages.map((page) => countMatches(page, '"answer-row"'))).toEqual([15, 15, 15, 15]);
    expect(answerPages[3]).toContain('Page 4 of 4');
  });

  test('long answers take more pages', () => {
    const { answerPages } = buildDocument(Array(15).fill({ label: 'W'.repeat(100) }));
    expect(answerPages.length).toBeGreaterThan(1);
  });
});

describe('user text', () => {
  test('markup is escaped in every field', () => {
    const text = `"'><script>&`;
    const textEgg = { clueText: text, hint: text, hunterName: text, label: text, pin: text };
    const photoEgg = { clueText: null, photoUri: text, placementNote: text };
    const { html } = buildDocument([textEgg, photoEgg], text);
    expect(html).not.toContain('<script');
    expect(html).toContain('&#34;&#39;&#62;&#60;script&#62;&#38;');
  });

  test('right-to-left text takes its own direction', () => {
    expect(buildDocument([{ clueText: 'מתחת לכרית' }]).html).toContain('dir="auto">מתחת לכרית');
  });

  test('the document refers to no external resource', () => {
    const { html } = buildDocument([{ hint: 'Soft' }, { clueText: null, photoUri: PHOTO_URI }]);
    expect(html).not.toMatch(/https?:|@import|<link|url\((?!#)|href="(?!#)|src="(?!data:)/);
  });
});

describe('card layout', () => {
  test('a short clue takes the largest size', () => {
    expect(computeCardLayout('Look up!', null).clueFontSize).toBe(28);
  });

  test('a verse shrinks so that its lines do not wrap', () => {
    const verse = 'Now look where you snuggle\nfrom dusk until dawn.';
    expect(computeCardLayout(verse, null).clueFontSize).toBeLessThan(
      computeCardLayout(verse.replace('\n', ' '), null).clueFontSize,
    );
  });

  test('a 300-character clue with a 300-character hint stays readable', () => {
    const text = repeatToLength('Look where the morning sunshine warms the window. ', 300);
    const { clueFontSize, hintFontSize } = computeCardLayout(text, text);
    expect(Math.min(clueFontSize, hintFontSize)).toBeGreaterThanOrEqual(10);
  });

  test('the widest hint still leaves room for a photo', () => {
    expect(computeCardLayout('', repeatToLength('🥚', 300)).clueHeight).toBeGreaterThan(100);
  });

  test('a clue with too many lines is joined with slashes', () => {
    const lines = Array(20).fill('hop');
    expect(computeCardLayout(lines.join('\n\n'), null).clueText).toBe(lines.join(' / '));
  });
});

import { accessibilityFaults } from '../../support/browser/accessibility';
import { anOpenChat, aVisit, PHONE } from '../../support/browser/dealerSite';

const HOSTILE_STYLES = `
  html { font-size: 40px; }
  * { color: red !important; font: italic 40px serif !important; letter-spacing: 8px !important;
      direction: rtl !important; text-transform: uppercase !important; --text: red !important; }
  body > :not(main) { display: none !important; opacity: 0.2 !important; scale: 2 !important; }
  body > ::before { content: 'Sale'; }
  button, dialog, textarea, p, div { all: unset !important; }`;

const hasFocus = (locator) => locator.evaluate((element) => element.matches(':focus'));
const directionOf = (locator) => locator.evaluate((element) => getComputedStyle(element).direction);
const fontsLoaded = (page) =>
  page.evaluate(() =>
    document.fonts.ready.then(
      (fonts) => [...fonts].filter(({ status }) => status === 'loaded').length,
    ),
  );

/** Every computed property of every element in the widget. */
const widgetStyles = (page) =>
  page.locator('miftah-chat *').evaluateAll((elements) =>
    elements.map((element) => {
      const style = getComputedStyle(element);
      return Array.from(style, (name) => `${name}: ${style.getPropertyValue(name)}`)
        .sort()
        .join('\n');
    }),
  );

describe("the dealer's page", () => {
  it('fetches only the script until the panel opens', async () => {
    const { page, widget } = await aVisit();
    await widget.button('Chat with us').waitFor();

    const fetched = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );

    expect(fetched.filter((url) => url.includes('/chat/'))).toEqual([
      expect.stringMatching(/widget\.js$/),
    ]);
  });

  it('gets the font for both scripts from our server once it does', async () => {
    const { page } = await anOpenChat();

    expect(await fontsLoaded(page)).toBe(2);
  });

  it('cannot restyle the widget', async () => {
    const { page } = await anOpenChat();
    await fontsLoaded(page);
    const before = await widgetStyles(page);

    await page.addStyleTag({ content: HOSTILE_STYLES });

    expect(before).not.toEqual([]);
    expect(await widgetStyles(page)).toEqual(before);
  });

  it('can forbid inline styles and markup from strings', async () => {
    const policy = "style-src 'none'; require-trusted-types-for 'script'";

    const { widget } = await anOpenChat({
      head: `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    });

    expect((await widget.panel.boundingBox()).width).toBe(392);
  });

  it('does not take typing for its own shortcuts', async () => {
    const head = `<script>addEventListener('keydown', (event) => event.preventDefault())</script>`;
    const { page, widget } = await aVisit({ head });
    await widget.open();

    await page.keyboard.type('4/5');

    expect(await widget.field.inputValue()).toBe('4/5');
  });
});

describe('languages', () => {
  it('an Arabic page gets an Arabic chat, right to left', async () => {
    const { page, widget } = await aVisit({ lang: 'ar-AE' });

    await widget.open();

    expect(await directionOf(page.getByText('معك نور'))).toBe('rtl');
  });

  it('the visitor can switch, and the choice outlasts a reload', async () => {
    const { page, widget } = await anOpenChat();

    await widget.button('العربية').click();
    await page.reload();

    expect(await widget.field.getAttribute('placeholder')).toBe('اكتب رسالة');
  });

  it('an Arabic message that starts with a Latin word reads right to left', async () => {
    const { widget } = await anOpenChat();

    await widget.type('Patrol 2024 متوفرة عندكم؟');
    await widget.stored(2);

    expect(await directionOf(widget.log.getByText('Patrol'))).toBe('rtl');
  });
});

describe('the keyboard', () => {
  it('opens the panel and sends two lines', async () => {
    const { page, widget } = await aVisit();
    await page.getByRole('link', { name: 'Offers' }).focus();

    for (const key of ['Tab', 'Enter', 'a', 'Shift+Enter', 'b', 'Enter'])
      await page.keyboard.press(key);
    await widget.stored(1);

    expect(await widget.texts()).toEqual(['a\nb']);
  });

  it('closes it with Escape, back to the launcher', async () => {
    const { page, widget } = await anOpenChat();

    await page.keyboard.press('Escape');

    expect(await hasFocus(widget.button('Chat with us'))).toBe(true);
  });

  it('stays in the field when a reply arrives', async () => {
    const { widget, saraReplies } = await anOpenChat();

    await saraReplies('Welcome');
    await widget.stored(2);

    expect(await hasFocus(widget.field)).toBe(true);
  });
});

describe("a phone's browser", () => {
  it('gives the panel the whole screen', async () => {
    const { widget } = await anOpenChat({ browser: PHONE });

    expect(await widget.panel.boundingBox()).toEqual({ x: 0, y: 0, ...PHONE.viewport });
  });

  it('keeps the newest reply in view', async () => {
    const { widget, saraReplies } = await anOpenChat({ browser: PHONE });
    await saraReplies('A long reply. '.repeat(100));
    await widget.stored(2);

    await saraReplies('The end');

    const [reply, field] = [
      await widget.log.getByText('The end').boundingBox(),
      await widget.field.boundingBox(),
    ];
    expect(reply.y + reply.height).toBeLessThan(field.y);
  });
});

it.each([
  ['English, light', { lang: 'en', browser: { colorScheme: 'light' } }],
  ['Arabic, dark, on a phone', { lang: 'ar', browser: { colorScheme: 'dark', ...PHONE } }],
])('passes the accessibility check in %s', async (_name, facts) => {
  const { page, widget, settle, saraReplies } = await anOpenChat(facts);
  await settle();
  await saraReplies('See https://dealer.example/patrol');
  await widget.stored(3);

  const whileOpen = await accessibilityFaults(page);
  await page.keyboard.press('Escape');

  expect([...whileOpen, ...(await accessibilityFaults(page))]).toEqual([]);
});

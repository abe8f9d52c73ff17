import type { Page } from '@playwright/test';

type TextProps = {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
};
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; type: unknown };

/** Runs in the page. react-native-web ignores the scaling props, so they are read from React. */
function scaleTexts(fontScale: number): void {
  function readTextProps(element: HTMLElement): TextProps {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let props: TextProps = {};
    let fiber = (entry?.[1] as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  function scaleText(element: HTMLElement): void {
    const props = readTextProps(element);
    if (props.allowFontScaling === false) return;
    let scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    // The app's styles are inline, so they stay readable under the overriding rule.
    const { fontSize, lineHeight } = element.style;
    element.dataset.isScaled = '';
    do {
      element.style.setProperty('--font-size', `calc(${fontSize || '14px'} * ${scale})`);
      element.style.setProperty('--line-height', lineHeight && `calc(${lineHeight} * ${scale})`);
      scale -= 0.05;
    } while (
      props.adjustsFontSizeToFit &&
      element.scrollWidth > element.clientWidth &&
      scale > 0.5
    );
  }

  const sheet = new CSSStyleSheet();
  sheet.insertRule(`[data-is-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height, normal) !important;
  }`);
  document.adoptedStyleSheets.push(sheet);
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir=auto], span[style*=font-size], input, textarea')
      .forEach(scaleText);
  }).observe(document, { childList: true, subtree: true, characterData: true });
}

/** Makes later page loads lay out text as a phone does at the system's text size `fontScale`. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTexts, fontScale);
  // react-native-web always reports a scale of 1, and some layouts depend on it.
  await page.route(/\/index\.tsx\.bundle/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}

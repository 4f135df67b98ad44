// Simulates the phone's text size setting, which react-native-web ignores.
import type { BrowserContext } from '@playwright/test';
import { MAX_FONT_SCALE } from '../../constants/theme';

interface TextScaleProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

/** A node of React's tree. The text props above never reach the DOM, so they are read from here. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextScaleProps | null;
}

/** Runs in the page, so it can use nothing from this module's scope. */
function observeText(textScale: number): void {
  const MIN_FIT_SCALE = 0.5;
  const FIT_STEP = 0.02;

  /** Merges the props of the components between `element` and its parent element; the outermost wins. */
  function getTextProps(element: HTMLElement): TextScaleProps {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as Fiber;
    const props: TextScaleProps = {};
    for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
      Object.assign(props, owner.memoizedProps);
    }
    return props;
  }

  function scaleText(element: HTMLElement): void {
    element.removeAttribute('data-text-scale');
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const {
      allowFontScaling,
      maxFontSizeMultiplier = textScale,
      adjustsFontSizeToFit,
    } = getTextProps(element);
    // Icon fonts keep their size on a phone.
    if (!fontFamily.includes('Inter') || allowFontScaling === false) return;

    let scale = Math.min(textScale, maxFontSizeMultiplier);
    element.setAttribute('data-text-scale', '');
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`,
    );
    do {
      element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
      scale -= FIT_STEP;
    } while (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth && scale >= MIN_FIT_SCALE);
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[data-text-scale] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }',
  );
  document.adoptedStyleSheets.push(styleSheet);

  const TEXT_SELECTOR = 'span, input, textarea';
  new MutationObserver((mutations) => {
    const changedNodes = mutations.flatMap(({ type, target, addedNodes }) =>
      type === 'childList' ? Array.from(addedNodes) : [target],
    );
    const textElements = changedNodes.flatMap((node) => {
      const element = node instanceof HTMLElement ? node : node.parentElement;
      if (!element) return [];
      const descendants = Array.from(element.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
      return element.matches(TEXT_SELECTOR) ? [element, ...descendants] : descendants;
    });
    new Set(textElements).forEach(scaleText);
  }).observe(document, { subtree: true, childList: true, characterData: true, attributeFilter: ['class'] });
}

export async function simulateTextScale(context: BrowserContext, textScale: number): Promise<void> {
  await context.addInitScript(observeText, Math.min(textScale, MAX_FONT_SCALE));
  // react-native-web's Dimensions reports a constant fontScale, and the preview's bundle is not minified.
  await context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${textScale},`);
    await route.fulfill({ response, body });
  });
}

export interface TextMeasurement {
  content: string;
  /** Red, green and blue, from 0 to 255. */
  color: number[];
  opacity: number;
  /** Of the first line. */
  bounds: Record<'left' | 'top' | 'right' | 'bottom', number>;
}

export interface ScreenMeasurements {
  width: number;
  texts: TextMeasurement[];
  controls: { name: string; hasRole: boolean; width: number; height: number }[];
}

// A native switch is larger on iOS than its browser counterpart, so it is left out.
const CONTROL_SELECTOR = `button, a[href], textarea, input:not([role="switch"]), [tabindex="0"]:not(:empty),
  [role="button"], [role="tab"], [role="link"], [role="radio"], [role="checkbox"]`;
const EXEMPT_SELECTOR = ':disabled, [aria-disabled="true"], [inert], [data-system-ui]';

/** True when a scrolling ancestor of `element` cuts it off at the vertical coordinate `y`. */
function isClipped({ parentElement }: Element, y: number): boolean {
  if (!parentElement) return false;
  const { top, bottom } = parentElement.getBoundingClientRect();
  const isScrollable = getComputedStyle(parentElement).overflowY === 'auto';
  return (isScrollable && (y < top || y > bottom)) || isClipped(parentElement, y);
}

/** False when the point is outside the viewport, clipped, or under another element. */
function isOnTop(element: Element, x: number, y: number): boolean {
  if (isClipped(element, y)) return false;
  const topElement = document.elementFromPoint(x, y);
  return topElement !== null && (element.contains(topElement) || topElement.contains(element));
}

function computeOpacity(element: Element | null): number {
  return element
    ? Number(getComputedStyle(element).opacity) * computeOpacity(element.parentElement)
    : 1;
}

function measureText(node: Node): TextMeasurement[] {
  const element = node.parentElement;
  const content = node.textContent?.trim() ?? '';
  if (!element || !/[\p{L}\p{N}]/u.test(content) || element.closest(EXEMPT_SELECTOR)) return [];
  const range = document.createRange();
  range.selectNodeContents(node);
  const line = range.getClientRects()[0];
  if (!line) return [];
  const { left, top, bottom } = line;
  const right = Math.min(line.right, element.getBoundingClientRect().right, innerWidth);
  const isVisible = [top + 2, bottom - 2].every((y) => isOnTop(element, (left + right) / 2, y));
  const style = getComputedStyle(element);
  const cssColor = element instanceof SVGElement ? style.fill : style.color;
  const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
  const opacity = alpha * computeOpacity(element);
  // An input behind its own drawing, such as the PIN boxes, is transparent on purpose.
  if (!isVisible || opacity < 0.05) return [];
  return [{ content, color: [red, green, blue], opacity, bounds: { left, top, right, bottom } }];
}

function measureControl(element: HTMLElement): ScreenMeasurements['controls'] {
  const { x, y, width, height } = element.getBoundingClientRect();
  const isHidden = element.closest(`${EXEMPT_SELECTOR}, [aria-hidden="true"]`) !== null;
  if (isHidden || width === 0 || !isOnTop(element, x + width / 2, y + height / 2)) return [];
  const name = (element.ariaLabel ?? element.innerText).replaceAll('\n', ' ').slice(0, 60);
  const hasRole = element.role !== null || !(element instanceof HTMLDivElement);
  return [{ name, hasRole, width: Math.round(width), height: Math.round(height) }];
}

/** Measures the text and the enabled controls that a user can see now. */
export function measureScreen(): ScreenMeasurements {
  const texts: TextMeasurement[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) texts.push(...measureText(walker.currentNode));
  const controls = [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].flatMap(
    measureControl,
  );
  return { width: innerWidth, texts, controls };
}

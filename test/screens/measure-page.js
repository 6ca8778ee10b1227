/**
 * Runs in the page, so it may use nothing outside its own body. Returns the texts, controls and icon
 * glyphs of the top dialog, or of the screen when there is none.
 */
export function measurePage() {
    const CONTROL_SELECTOR =
        'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
    const ICON_GLYPHS = /[\uE000-\uF8FF]/g;
    const UNBREAKABLE_WORDS = /[^\s\uE000-\uF8FF/(–-]+/g;
    const isShown = (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const dialogs = [...document.querySelectorAll('[role=dialog]')].filter(isShown);
    const root = dialogs.at(-1) ?? document.getElementById('root');

    // The limits that clipping or painted ancestors set on one axis, up to one that scrolls on it.
    function findLimits(element, overflowProperty, startEdge, endEdge) {
        const limits = { [startEdge]: -Number.MAX_VALUE, [endEdge]: Number.MAX_VALUE };
        for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
            const style = getComputedStyle(ancestor);
            if (['auto', 'scroll'].includes(style[overflowProperty])) {
                return { limits, scroller: ancestor };
            }
            if (style[overflowProperty] === 'hidden' || style.backgroundColor.startsWith('rgb(')) {
                const box = ancestor.getBoundingClientRect();
                limits[startEdge] = Math.max(limits[startEdge], box[startEdge]);
                limits[endEdge] = Math.min(limits[endEdge], box[endEdge]);
            }
        }
        return { limits };
    }

    function measureWord(node, { 0: text, index }) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
        return { text, boxes: boxes.map((box) => box.toJSON()) };
    }

    function measureText(element) {
        const nodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
        const words = nodes.flatMap((node) =>
            [...node.data.matchAll(UNBREAKABLE_WORDS)].map((match) => measureWord(node, match)),
        );
        if (words.length === 0 || !isShown(element)) {
            return [];
        }
        const horizontal = findLimits(element, 'overflowX', 'left', 'right');
        const { limits, scroller } = findLimits(element, 'overflowY', 'top', 'bottom');
        return {
            text: element.textContent,
            words,
            limits: { ...horizontal.limits, ...limits },
            scrollArea: scroller && {
                height: scroller.clientHeight,
                contentHeight: scroller.scrollHeight,
            },
        };
    }

    function measureControl(element) {
        const label = element.getAttribute('aria-label') ?? element.innerText;
        return {
            label: label.replace(ICON_GLYPHS, '').trim(),
            value: element.value ?? '',
            height: element.getBoundingClientRect().height,
        };
    }

    const elements = [...root.querySelectorAll(':not(textarea)')].filter((element) =>
        element.checkVisibility(),
    );
    // Playwright transfers one string much faster than thousands of objects.
    return JSON.stringify({
        texts: elements.flatMap(measureText),
        controls: [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isShown).map(measureControl),
        glyphs: root.innerText.match(ICON_GLYPHS) ?? [],
    });
}

// react-native-web has no font scale, so these functions apply one in the page as a phone does.

function reportFontScale(fontScale) {
    const { appDimensions } = window;
    window.getBrowserDimensions ??= appDimensions.get;
    // useWindowDimensions compares snapshots by identity.
    const scaledSnapshots = new WeakMap();
    appDimensions.get = (name) => {
        const snapshot = window.getBrowserDimensions(name);
        if (!scaledSnapshots.has(snapshot)) {
            scaledSnapshots.set(snapshot, { ...snapshot, fontScale });
        }
        return scaledSnapshots.get(snapshot);
    };
}

function scaleTextElements(fontScale) {
    // The scaling props never reach the DOM, so they are read from the nearest React ancestor.
    function findProp(element, propName) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
        let fiber = element[fiberKey];
        while (fiber && fiber.memoizedProps?.[propName] === undefined) {
            fiber = fiber.return;
        }
        return fiber?.memoizedProps[propName];
    }

    function getMultiplier(element) {
        if (findProp(element, 'allowFontScaling') === false) {
            return 1;
        }
        return Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') || fontScale);
    }

    function hasOwnText(element) {
        const isTextNode = (node) => node.nodeType === Node.TEXT_NODE;
        return (
            element.matches('input, textarea, [dir]') || [...element.childNodes].some(isTextNode)
        );
    }

    document.adoptedStyleSheets = [];
    if (fontScale === 1) {
        return;
    }
    const elements = [...document.querySelectorAll('#root :not(svg *)')].filter(hasOwnText);
    const rules = elements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const multiplier = getMultiplier(element);
        return `[data-text-index="${index}"] {
            font-size: calc(${fontSize} * ${multiplier}) !important;
            line-height: calc(${lineHeight} * ${multiplier}) !important;
        }`;
    });
    elements.forEach((element, index) => element.setAttribute('data-text-index', index));
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(rules.join(''));
    document.adoptedStyleSheets = [styleSheet];
}

/** Makes useWindowDimensions() report `fontScale` from the next change of the viewport's size. */
export function setReportedFontScale(page, fontScale) {
    return page.evaluate(reportFontScale, fontScale);
}

/** Scales the mounted text, honouring allowFontScaling and maxFontSizeMultiplier. */
export function scaleMountedText(page, fontScale) {
    return page.evaluate(scaleTextElements, fontScale);
}

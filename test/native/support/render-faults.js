// The test renderer accepts any tree. These checks find what a phone would reject or ignore.
import { StyleSheet } from 'react-native';
import NATIVE_STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const TEXT_HOSTS = ['Text', 'TextInput'];
const FAILURE_TITLES = ['This screen stopped working', 'This couldn’t be loaded'];
const WEB_ONLY_VALUE = /^(fixed|sticky|grid|block|inline.*|calc\(.*|-?[\d.]+(px|r?em|vh|vw))$/;

function isNativeStyle([property, value]) {
    return (
        property in NATIVE_STYLE_ATTRIBUTES && !Number.isNaN(value) && !WEB_ONLY_VALUE.test(value)
    );
}

function isVerticalScrollView({ type, props }) {
    return type === 'RCTScrollView' && !props.horizontal;
}

function listElementFaults(element, ancestors) {
    const { type, props } = element;
    const faults = Object.entries(StyleSheet.flatten(props.style) ?? {})
        .filter((entry) => !isNativeStyle(entry))
        .map(([property, value]) => `<${type}> has the unsupported style ${property}: ${value}`);
    if (/^[a-z]/.test(type)) {
        faults.push(`<${type}> is an HTML element`);
    }
    if (isVerticalScrollView(element) && ancestors.some(isVerticalScrollView)) {
        faults.push('A vertical list or ScrollView is nested in another');
    }
    if (props['aria-label'] === 'Loading') {
        faults.push('The screen is still loading');
    }
    return faults;
}

/** Returns a message for each fault under `node`, which comes from the renderer's `toJSON()`. */
export function listRenderFaults(node, ancestors = []) {
    if (FAILURE_TITLES.includes(node)) {
        return [`The screen shows "${node}"`];
    }
    if (typeof node === 'string') {
        const { type } = ancestors.at(-1);
        return TEXT_HOSTS.includes(type) ? [] : [`<${type}> has the bare text "${node}"`];
    }
    const childFaults = (node.children ?? []).flatMap((child) =>
        listRenderFaults(child, [...ancestors, node]),
    );
    return [...listElementFaults(node, ancestors), ...childFaults];
}

import { render } from '@testing-library/react-native';
import { FlatList, ScrollView, Text, View } from 'react-native';
import { listRenderFaults } from './support/render-faults.js';

function listFaults(element) {
    return listRenderFaults(render(element).toJSON());
}

test.each([
    ['bare text "0"', () => <View>{0}</View>],
    ['unsupported style whiteSpace', () => <Text style={{ whiteSpace: 'nowrap' }} />],
    ['unsupported style width: 10px', () => <View style={{ width: '10px' }} />],
    ['still loading', () => <View aria-label="Loading" />],
    ['stopped working', () => <Text>This screen stopped working</Text>],
    ['HTML element', () => <div />],
    [
        'nested',
        () => (
            <ScrollView>
                <FlatList data={[]} />
            </ScrollView>
        ),
    ],
])('the render check reports: %s', (expectedText, Component) => {
    expect(listFaults(<Component />)).toEqual([expect.stringContaining(expectedText)]);
});

import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { OverlayHost } from '../../../src/components/ui/index.js';
import { DateTimePicker } from '../../../src/device/DateTimePicker.js';
import { MapView } from '../../../src/device/MapView.js';
import { PdfView } from '../../../src/device/PdfView.js';
import { lightTheme } from '../../../src/theme/index.js';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const confirmShownValue = Platform.select({
    android() {
        const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
        onValueChange({}, value);
    },
    ios() {
        const picker = screen.UNSAFE_getByType(NativePicker);
        fireEvent(picker, 'valueChange', {}, picker.props.value);
        fireEvent.press(screen.getByText('Done'));
    },
});

test.each([
    ['date', '2027-01-15'],
    ['time', '00:30'],
])('the %s picker returns %s unshifted by the phone’s zone', (mode, value) => {
    jest.useFakeTimers();
    const onConfirm = jest.fn();
    render(
        <PaperProvider theme={lightTheme}>
            <OverlayHost>
                <DateTimePicker title="When" mode={mode} value={value} onConfirm={onConfirm} />
            </OverlayHost>
        </PaperProvider>,
    );
    confirmShownValue();
    expect(onConfirm).toHaveBeenCalledWith(value);
});

test.each([
    ['Password required or incorrect password.', 'onPasswordRequired'],
    ['File not in PDF format or corrupted.', 'onError'],
])('the PDF error "%s" calls %s', (message, callbackName) => {
    const callbacks = { [callbackName]: jest.fn() };
    render(<PdfView file={{ uri: 'file:///a.pdf' }} {...callbacks} />);
    screen.root.props.onError(new Error(message));
    expect(callbacks[callbackName]).toHaveBeenCalled();
});

test.each([
    ['about:blank', true],
    ['https://maps.example', false],
])('the map’s navigation to %s is allowed: %s', (url, isAllowed) => {
    render(<MapView html="<head></head>" message={{}} />);
    expect(screen.UNSAFE_getByType('WebView').props.onShouldStartLoadWithRequest({ url })).toBe(
        isAllowed,
    );
});

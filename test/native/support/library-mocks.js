jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

import Geolocation from '@react-native-community/geolocation';
import { position } from '../../../src/device/position.js';

jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
}));

function failWith(error) {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError(error));
}

test('a denied permission returns null', async () => {
    failWith({ code: 1 });
    expect(await position.readPosition()).toBeNull();
});

test('a timeout is thrown', async () => {
    failWith({ code: 3, message: 'Timed out' });
    await expect(position.readPosition()).rejects.toThrow('Timed out');
});

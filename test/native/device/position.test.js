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

test('the network’s position is used when GPS has none', async () => {
    const coords = { latitude: 12.97, longitude: 77.59, accuracy: 40 };
    Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
        options.enableHighAccuracy ? onError({ code: 3 }) : onSuccess({ coords }),
    );
    expect(await position.readPosition()).toEqual({ lat: 12.97, lng: 77.59, accuracyMeters: 40 });
});

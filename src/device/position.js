import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED = 1;
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 30_000 };

Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
});

export const position = {
    /** Asks for permission if needed. Returns `{ lat, lng, accuracyMeters }`, or null if denied. */
    readPosition: () =>
        new Promise((resolve, reject) => {
            Geolocation.getCurrentPosition(
                ({ coords }) =>
                    resolve({
                        lat: coords.latitude,
                        lng: coords.longitude,
                        accuracyMeters: coords.accuracy,
                    }),
                (error) =>
                    error.code === PERMISSION_DENIED
                        ? resolve(null)
                        : reject(new Error(error.message)),
                POSITION_OPTIONS,
            );
        }),
};

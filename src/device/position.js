import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED = 1;
const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 30_000 };

Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
});

function requestPosition({ enableHighAccuracy }) {
    return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
            ({ coords }) =>
                resolve({
                    lat: coords.latitude,
                    lng: coords.longitude,
                    accuracyMeters: coords.accuracy,
                }),
            (error) =>
                error.code === PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
            { ...POSITION_OPTIONS, enableHighAccuracy },
        );
    });
}

export const position = {
    /** Asks for permission if needed. Returns `{ lat, lng, accuracyMeters }`, or null if denied. */
    readPosition() {
        // On Android, high accuracy means GPS alone, which fails indoors or with approximate permission.
        return requestPosition({ enableHighAccuracy: true }).catch(() =>
            requestPosition({ enableHighAccuracy: false }),
        );
    },
};

const EARTH_RADIUS_METRES = 6_371_008.8;
const DIRECTIONS = [
    'north',
    'north-east',
    'east',
    'south-east',
    'south',
    'south-west',
    'west',
    'north-west',
];

function toRadians(degrees) {
    return (degrees * Math.PI) / 180;
}

export function hasPoint({ lat, lng }) {
    return Number.isFinite(lat) && Number.isFinite(lng);
}

/** The great-circle distance between two `{ lat, lng }`, in whole metres. */
export function getDistanceMetres(from, to) {
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    return Math.round(2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

/** Returns where `to` lies as seen from `from`, such as 'north-east'. */
export function getCompassDirection(from, to) {
    const bearing = Math.atan2(
        (to.lng - from.lng) * Math.cos(toRadians(from.lat)),
        to.lat - from.lat,
    );
    return DIRECTIONS.at(Math.round(bearing / (Math.PI / 4)));
}

import L from 'leaflet';
import { MAX_GEOGRAPHY_ZOOM } from './base-layer.js';
import { CITIES } from './cities.js';

// A label is left out when the shape that it names is smaller than this, in pixels.
const MIN_LABELLED_RADIUS = 55;
const MIN_LABELLED_DISTANCE = 80;
const CITY_CLEARANCE = { left: 110, right: 50, vertical: 45 };
// In pixels, from a city's dot and from the office's center. They follow page.css.
const CITY_LABEL = { characterWidth: 8, halfHeight: 10 };
const OFFICE_LABEL = { offset: 30, halfWidth: 78, halfHeight: 16 };

const OFFICE_SVG = `<svg viewBox="0 0 36 36" aria-hidden="true">
    <rect x="1" y="1" width="34" height="34" rx="10"/>
    <path d="M12 10h12v16h-4.5v-4h-3v4H12zM14.5 12.5v2h2v-2zM19.5 12.5v2h2v-2zM14.5 17v2h2v-2zM19.5 17v2h2v-2z"/>
</svg>`;
const PIN_SVG = `<svg viewBox="0 0 32 48" aria-hidden="true">
    <path class="pin-body" d="M16 40C10 31 1 25 1 16a15 15 0 0 1 30 0c0 9-9 15-15 24z"/>
    <circle class="pin-body" cx="16" cy="44" r="4"/>
    <g class="pin-person"><circle cx="16" cy="12" r="3.5"/><path d="M10 22.5c0-8 12-8 12 0z"/></g>
</svg>`;

function getPixelDistance(map, from, to) {
    return map.project(from).distanceTo(map.project(to));
}

function createMarker(point, icon, zIndexOffset) {
    return L.marker(point, {
        icon: L.divIcon(icon),
        interactive: false,
        keyboard: false,
        zIndexOffset,
    });
}

/** `text` is set as text content, because an office's name is user input. */
function createLabel(point, text, className) {
    const label = L.DomUtil.create('span', `label ${className}`);
    label.textContent = text;
    return createMarker(point, { html: label, className: '', iconSize: [0, 0] }, 1000);
}

function isOnOfficeLabel(map, point, office, isFlipped) {
    const { x, y } = map.project(point).subtract(map.project(office));
    const labelY = isFlipped ? -OFFICE_LABEL.offset : OFFICE_LABEL.offset;
    return Math.abs(x) < OFFICE_LABEL.halfWidth && Math.abs(y - labelY) < OFFICE_LABEL.halfHeight;
}

function createOfficeMarks(map, { office, device }, isFlipped) {
    const isLabelCovered = device && isOnOfficeLabel(map, device, office, isFlipped);
    const southEdge = {
        lat: L.latLng(office)
            .toBounds(2 * office.radiusMetres)
            .getSouth(),
        lng: office.lng,
    };
    const isRingLabelled = getPixelDistance(map, office, southEdge) >= MIN_LABELLED_RADIUS;
    return [
        L.circle(office, {
            radius: office.radiusMetres,
            className: 'geofence',
            interactive: false,
        }),
        createMarker(office, { html: OFFICE_SVG, className: 'office', iconSize: [36, 36] }, 2000),
        office.label &&
            !isLabelCovered &&
            createLabel(office, office.label, `office-label ${isFlipped ? 'is-flipped' : ''}`),
        isRingLabelled && createLabel(southEdge, office.radiusLabel, 'pill geofence-label'),
    ];
}

function createPinMarks(pin, office, isFlipped) {
    const orientation = isFlipped ? 'is-flipped' : '';
    const side = office && pin.lng < office.lng ? 'on-left' : 'on-right';
    return [
        createMarker(
            pin,
            {
                html: PIN_SVG,
                className: `pin ${orientation}`,
                iconSize: [32, 48],
                iconAnchor: [16, isFlipped ? 4 : 44],
            },
            4000,
        ),
        createLabel(pin, pin.label, `pill pin-label ${side} ${orientation}`),
    ];
}

function createDistanceMarks(map, office, pin) {
    const isLabelled = getPixelDistance(map, office, pin) >= MIN_LABELLED_DISTANCE;
    return [
        L.polyline([office, pin], { className: 'distance', interactive: false }),
        isLabelled && createLabel(pin, pin.distanceLabel, 'pill distance-label'),
    ];
}

function isCityLabelInView(map, city) {
    const point = map.project(city);
    const { characterWidth, halfHeight } = CITY_LABEL;
    const labelBounds = L.bounds(
        point.subtract([0, halfHeight]),
        point.add([(city.name.length + 1) * characterWidth, halfHeight]),
    );
    return map.getPixelBounds().contains(labelBounds);
}

/** A city is left out where its name would be clipped, or overlap the marks at `occupiedPoints`. */
function createCityMarks(map, occupiedPoints) {
    function isOverlapping(city, occupiedPoint) {
        const { x, y } = map.project(city).subtract(map.project(occupiedPoint));
        return (
            x > -CITY_CLEARANCE.left &&
            x < CITY_CLEARANCE.right &&
            Math.abs(y) < CITY_CLEARANCE.vertical
        );
    }
    return CITIES.map(([name, lat, lng, minZoom]) => ({ name, lat, lng, minZoom }))
        .filter((city) => city.minZoom <= map.getZoom() && isCityLabelInView(map, city))
        .filter((city) => !occupiedPoints.some((point) => isOverlapping(city, point)))
        .map((city) => createLabel(city, `• ${city.name}`, 'city-label'));
}

/** Returns the Leaflet layers of a scene at the map's current view. */
export function createMarks(map, { office, pin, device }) {
    // A pin just south of the office points upwards, so that it does not cover the office.
    const isFlipped =
        office &&
        pin &&
        pin.lat < office.lat &&
        getPixelDistance(map, office, pin) < MIN_LABELLED_DISTANCE;
    return [
        map.getZoom() <= MAX_GEOGRAPHY_ZOOM && createCityMarks(map, [office, pin].filter(Boolean)),
        office && createOfficeMarks(map, { office, device }, isFlipped),
        office && pin && createDistanceMarks(map, office, pin),
        pin && createPinMarks(pin, office, isFlipped),
        device && [
            createMarker(device, { className: 'device', iconSize: [16, 16] }, 3000),
            createLabel(device, 'You', 'device-label'),
        ],
    ]
        .flat()
        .filter(Boolean);
}

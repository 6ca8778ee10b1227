/* The colour variables come from the app's theme, with each scene. */
@font-face {
    font-family: Inter;
    src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
html,
body,
#map {
    height: 100%;
    margin: 0;
}
#map {
    background: var(--land);
    color: var(--text);
    font:
        12px/16px Inter,
        sans-serif;
}
#map::before,
#map::after {
    position: absolute;
    z-index: 800;
}
#map::before {
    content: '';
    top: 11px;
    left: 19px;
    border: 5px solid transparent;
    border-bottom-color: var(--muted);
}
#map::after {
    content: 'N';
    top: 24px;
    left: 20px;
    color: var(--muted);
}
#map .leaflet-control-scale-line {
    margin: 0 10px 8px 0;
    padding: 0 0 8px;
    border: 0;
    background: none;
    color: var(--text);
    text-align: center;
    text-shadow: none;
    position: relative;
}
#map .leaflet-control-scale-line::after {
    content: '';
    position: absolute;
    right: 0;
    bottom: 0;
    left: 0;
    height: 5px;
    border: 1.5px solid;
    border-top: 0;
}
#map .leaflet-bar {
    overflow: hidden;
    border: 1px solid var(--line);
    border-radius: 12px;
}
#map .leaflet-bar a {
    width: 44px;
    height: 44px;
    border-color: var(--line);
    background: var(--card);
    color: var(--text);
    font:
        20px/42px Inter,
        sans-serif;
}
.geofence {
    fill: var(--geofence);
    fill-opacity: 0.12;
    stroke: var(--geofence);
    stroke-width: 1.5;
}
.distance {
    stroke: var(--pin);
    stroke-width: 2;
    stroke-dasharray: 4 6;
}
.office {
    fill: var(--card);
    fill-rule: evenodd;
}
.office rect {
    fill: var(--office);
    stroke: var(--card);
    stroke-width: 2;
}
.pin {
    fill: var(--card);
}
.pin-body {
    fill: var(--pin);
}
.device {
    box-sizing: border-box;
    border: 3px solid var(--card);
    border-radius: 50%;
    background: var(--device);
    box-shadow: 0 0 0 1px var(--device);
}
.label {
    position: absolute;
    overflow: hidden;
    max-width: 140px;
    white-space: nowrap;
    text-overflow: ellipsis;
}
.pill {
    padding: 3px 7px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--card);
}
.office-label {
    transform: translate(-50%, 22px);
}
.device-label {
    transform: translate(12px, -50%);
    color: var(--device);
}
.city-label {
    transform: translate(-2px, -50%);
    color: var(--muted);
    font-size: 11px;
}
.geofence-label {
    transform: translate(-50%, -2px);
    border-color: var(--geofence);
    color: var(--geofence);
}
.pin-label {
    top: -40px;
}
.distance-label {
    transform: translate(-50%, 16px);
    border-color: var(--pin);
    background: var(--pin);
    color: var(--card);
}
.on-right {
    left: 19px;
}
.on-left {
    right: 19px;
}
.is-flipped .pin-body {
    transform: rotate(180deg);
    transform-origin: 16px 24px;
}
.is-flipped .pin-person {
    transform: translateY(16px);
}
.is-flipped.pin-label {
    top: 16px;
}
.is-flipped.office-label {
    transform: translate(-50%, -38px);
}
/* Tiles are drawn synchronously, so they need not stay hidden until the next frame. */
#map .leaflet-tile {
    visibility: inherit;
}

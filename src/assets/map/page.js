// The map page, which runs in a web view. After a change here, run `npm run build:map`.
//
// It receives a scene: `{ colors, office?, pin?, device?, isEditable, isOverview }`. An editable map
// answers each tap with `{ lat, lng }`.
/* global document, window */
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import './page.css';
import { BaseLayer } from './base-layer.js';
import { createMarks } from './marks.js';

const COUNTRY_CENTER = { lat: 21, lng: 81 };
const COUNTRY_ZOOM = 4;
const MAX_ZOOM = 20;
const MAX_FITTED_ZOOM = 19;
// A pin without an office is shown among cities, because a close view would be an empty grid.
const MAX_ZOOM_WITHOUT_OFFICE = 6;

const map = L.map('map', {
    minZoom: 1,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.1,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
});
const zoomControl = L.control.zoom({ position: 'topright' });
const baseLayer = new BaseLayer();
const marks = L.layerGroup().addTo(map);
L.control.scale({ position: 'bottomright', imperial: false, maxWidth: 80 }).addTo(map);
let scene;
let tappedPoint;

function drawMarks() {
    marks.clearLayers();
    createMarks(map, scene).forEach((mark) => marks.addLayer(mark));
}

function fitSceneBounds() {
    const { office, pin, device, isOverview } = scene;
    const bounds = L.latLngBounds([pin, device].filter(Boolean));
    if (office) {
        bounds.extend(L.latLng(office).toBounds(2 * office.radiusMetres));
    }
    if (isOverview || !bounds.isValid()) {
        map.setView(COUNTRY_CENTER, COUNTRY_ZOOM, { animate: false });
        return;
    }
    // The padding, in pixels, leaves room for the labels of whatever lies at the edge.
    const isPinAtEdge = pin && !bounds.pad(-0.15).contains(pin);
    const isOfficeAtEdge = office && !bounds.pad(-0.15).contains(office);
    const sidePadding = isPinAtEdge ? 72 : 24;
    map.fitBounds(bounds, {
        paddingTopLeft: [sidePadding, isPinAtEdge ? 52 : 16],
        paddingBottomRight: [sidePadding, isOfficeAtEdge ? 76 : 40],
        maxZoom: pin && !office ? MAX_ZOOM_WITHOUT_OFFICE : MAX_FITTED_ZOOM,
        animate: false,
    });
}

function showScene(newScene) {
    const isAnswerToTap = Boolean(newScene.office && tappedPoint?.equals(newScene.office));
    tappedPoint = null;
    scene = newScene;
    for (const [name, color] of Object.entries(scene.colors)) {
        document.documentElement.style.setProperty(`--${name}`, color);
    }
    if (!isAnswerToTap) {
        fitSceneBounds();
    }
    L.setOptions(baseLayer, { colors: scene.colors });
    baseLayer.remove().addTo(map);
    if (scene.isEditable) {
        zoomControl.addTo(map);
    }
    drawMarks();
}

map.on('moveend', drawMarks);
map.on('resize', fitSceneBounds);
map.on('click', ({ latlng }) => {
    if (scene.isEditable) {
        const { lat, lng } = latlng.wrap();
        tappedPoint = L.latLng(L.Util.formatNum(lat), L.Util.formatNum(lng));
        window.ReactNativeWebView.postMessage(JSON.stringify(tappedPoint));
    }
});

window.addEventListener('message', ({ data }) => showScene(data));

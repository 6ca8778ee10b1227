/* global document, window */
import L from 'leaflet';

const TILE_SIZE = 256;
const GRID_STEP = 32;
const MIN_GRID_ZOOM = 8;
// Beyond this zoom the data is too coarse: a seafront office would appear to be in the sea.
export const MAX_GEOGRAPHY_ZOOM = 10;
const { extent, tiles } = JSON.parse(document.getElementById('tiles').textContent);

/** Draws the tile's part of the most detailed bundled tile that covers it. */
function drawGeography(canvas, { x, y, z }, colors, zoom = z) {
    const span = 2 ** (z - zoom);
    const tile = tiles[`${zoom}/${Math.floor(x / span)}/${Math.floor(y / span)}`];
    if (!tile) {
        drawGeography(canvas, { x, y, z }, colors, zoom - 1);
        return;
    }
    const scale = (TILE_SIZE * span) / extent;
    canvas.save();
    canvas.fillStyle = colors.water;
    canvas.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    canvas.translate(-(x % span) * TILE_SIZE, -(y % span) * TILE_SIZE);
    canvas.scale(scale, scale);
    canvas.fillStyle = colors.land;
    canvas.fill(new window.Path2D(tile.land));
    canvas.fillStyle = colors.water;
    canvas.fill(new window.Path2D(tile.lakes));
    canvas.globalAlpha = 0.3;
    canvas.strokeStyle = colors.shore;
    canvas.lineJoin = 'round';
    canvas.lineWidth = 1 / scale;
    canvas.stroke(new window.Path2D(Object.values(tile).join('')));
    canvas.restore();
}

function drawGrid(canvas, colors) {
    canvas.fillStyle = colors.line;
    for (let offset = 0; offset < TILE_SIZE; offset += GRID_STEP) {
        const thickness = offset % (2 * GRID_STEP) === 0 ? 1 : 0.5;
        canvas.fillRect(offset, 0, thickness, TILE_SIZE);
        canvas.fillRect(0, offset, TILE_SIZE, thickness);
    }
}

export const BaseLayer = L.GridLayer.extend({
    createTile(coordinates) {
        const { colors } = this.options;
        const element = document.createElement('canvas');
        const pixelRatio = Math.ceil(window.devicePixelRatio);
        element.width = TILE_SIZE * pixelRatio;
        element.height = TILE_SIZE * pixelRatio;
        const canvas = element.getContext('2d');
        canvas.scale(pixelRatio, pixelRatio);
        if (coordinates.z <= MAX_GEOGRAPHY_ZOOM) {
            drawGeography(canvas, coordinates, colors);
        }
        if (coordinates.z >= MIN_GRID_ZOOM) {
            drawGrid(canvas, colors);
        }
        return element;
    },
});

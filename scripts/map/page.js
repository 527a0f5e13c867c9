/* global L, polyline */
// Runs inside the map's WebView. The app writes the scene, as JSON, into the page.

// The outlines are accurate to about a kilometre, so closer views show a grid instead of water.
const MAX_OUTLINE_ZOOM = 12;
const TILE_SIZE_PX = 512;
const GRID_SPACING_PX = 64;
const MAX_PLACE_COUNT = 6;
const MIN_LABEL_DISTANCE_PX = 70;

const readJson = (id) => JSON.parse(document.getElementById(id).textContent);
const { depot, pin, colors } = readJson('scene');
const { extent, zooms, tiles, places } = readJson('map-data');

/** Draws a map tile from the part of the bundled vector tile that contains it. */
function drawLand(context, { x, y, z }) {
  const sourceZoom = zooms.filter((zoom) => zoom <= z).pop();
  const factor = 2 ** (z - sourceZoom);
  const rings = tiles[`${sourceZoom}/${Math.floor(x / factor)}/${Math.floor(y / factor)}`] || [];
  const scale = (TILE_SIZE_PX * factor) / extent;
  context.setTransform(
    scale,
    0,
    0,
    scale,
    -(x % factor) * TILE_SIZE_PX,
    -(y % factor) * TILE_SIZE_PX,
  );
  for (const ring of rings) {
    const [first, ...rest] = polyline.decode(ring, 0);
    context.moveTo(...first);
    rest.forEach((point) => context.lineTo(...point));
  }
  context.fillStyle = colors.land;
  context.fill('evenodd');
}

function drawGrid(context) {
  context.fillStyle = colors.land;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.fillStyle = colors.border;
  for (let offset = 0; offset < TILE_SIZE_PX; offset += GRID_SPACING_PX) {
    context.fillRect(offset, 0, 1, TILE_SIZE_PX);
    context.fillRect(0, offset, TILE_SIZE_PX, 1);
  }
}

function createTile(coordinates) {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TILE_SIZE_PX;
  const draw = coordinates.z > MAX_OUTLINE_ZOOM ? drawGrid : drawLand;
  draw(canvas.getContext('2d'), coordinates);
  return canvas;
}

/** Leaflet would parse a string as HTML, so the text goes in as a text node. */
function createLabel(position, text, options) {
  const element = document.createElement('span');
  element.textContent = text;
  return L.tooltip(L.latLng(position), {
    content: element,
    permanent: true,
    opacity: 1,
    ...options,
  });
}

function showPlaceNames(map, layer) {
  const bounds = map.getBounds().pad(-0.18);
  const labelPoints = [depot, pin].filter(Boolean).map((item) => map.latLngToLayerPoint(item));
  layer.clearLayers();
  for (const [name, ...position] of places.filter(([, lat, lng]) => bounds.contains([lat, lng]))) {
    const point = map.latLngToLayerPoint(position);
    if (labelPoints.some((other) => other.distanceTo(point) < MIN_LABEL_DISTANCE_PX)) continue;
    labelPoints.push(point);
    layer.addLayer(createLabel(position, name, { direction: 'center', className: 'place' }));
    if (layer.getLayers().length === MAX_PLACE_COUNT) return;
  }
}

function drawScene(map) {
  const isPinSouthOfDepot = depot && pin && pin.lat < depot.lat;
  const placeLabel = (isAbove) => ({
    direction: isAbove ? 'top' : 'bottom',
    offset: [0, isAbove ? -6 : 6],
  });
  if (depot && pin) {
    L.polyline([depot, pin], { color: colors.secondary, weight: 1, dashArray: '4 5' }).addTo(map);
  }
  if (depot) {
    L.circle(depot, {
      radius: depot.radius,
      color: colors.accent,
      weight: 1,
      fillOpacity: 0.14,
    }).addTo(map);
    L.circleMarker(depot, { radius: 5, stroke: false, color: colors.accent, fillOpacity: 1 }).addTo(
      map,
    );
    createLabel(depot, depot.label, placeLabel(isPinSouthOfDepot)).addTo(map);
  }
  if (pin) {
    L.circle(pin, { radius: pin.radius, stroke: false, color: pin.color, fillOpacity: 0.25 }).addTo(
      map,
    );
    L.circleMarker(pin, {
      radius: 6,
      color: colors.text,
      weight: 2,
      fillColor: pin.color,
      fillOpacity: 1,
    }).addTo(map);
    createLabel(pin, pin.label, placeLabel(!isPinSouthOfDepot)).addTo(map);
  }
}

for (const [name, value] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, value);
}

// Dragging is off, so that a swipe over the map scrolls the screen around it.
const map = L.map('map', {
  minZoom: zooms[0],
  maxZoom: 16,
  dragging: false,
  scrollWheelZoom: false,
  attributionControl: false,
  trackResize: false,
});
const sceneBounds = [depot, pin]
  .filter(Boolean)
  .map((item) => L.latLng(item).toBounds(2 * item.radius))
  .reduce((bounds, other) => bounds.extend(other));
const fitScene = () =>
  map.invalidateSize().fitBounds(sceneBounds, {
    paddingTopLeft: [90, 30],
    paddingBottomRight: [60, 30],
    animate: false,
  });
fitScene();
window.addEventListener('resize', fitScene);

new (L.GridLayer.extend({ createTile }))().addTo(map);
L.control.scale({ imperial: false, position: 'bottomright' }).addTo(map);
drawScene(map);
const placeLayer = L.layerGroup().addTo(map);
showPlaceNames(map, placeLayer);
map.on('moveend', () => showPlaceNames(map, placeLayer));

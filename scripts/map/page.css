html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--water);
}
.leaflet-container {
  font:
    12px -apple-system,
    Roboto,
    sans-serif;
}
.leaflet-tooltip {
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
  color: var(--text);
  font-weight: 600;
  text-shadow:
    0 0 3px var(--land),
    0 0 3px var(--land);
}
.leaflet-tooltip::before {
  display: none;
}
.leaflet-tooltip.place {
  color: var(--secondary);
  font-weight: 400;
}
.leaflet-control-scale-line {
  border: 1px solid var(--secondary);
  border-top: 0;
  background: none;
  color: var(--secondary);
  text-align: center;
  text-shadow: none;
}
.leaflet-container .leaflet-bar {
  border: 0;
}
.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border: 0;
  background: var(--border);
  color: var(--text);
  line-height: 44px;
}

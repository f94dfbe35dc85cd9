.drumbun-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: transparent;
  font-family: Pretendard-Medium, sans-serif;
}

.drumbun-mark {
  width: max-content;
  transform: translate(-50%, -50%);
}

.drumbun-mark button {
  display: block;
  padding: 6px;
  border: 0;
  border-radius: 999px;
  background: none;
  cursor: pointer;
}

.drumbun-map.leaflet-container .leaflet-control-zoom {
  margin: 64px 12px 0 0;
  overflow: hidden;
  border: 0;
  border-radius: 16px;
  box-shadow: 0 8px 28px rgb(15 23 42 / 16%);
}

.drumbun-map.leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border-color: #e2e8f0;
  color: #115e59;
  font:
    24px/42px Pretendard-Medium,
    sans-serif;
}

/* Fingers pinch instead. */
@media (pointer: coarse) {
  .drumbun-map .leaflet-control-zoom {
    display: none;
  }
}

.drumbun-map.leaflet-container .leaflet-control-attribution {
  border-bottom-right-radius: 8px;
  color: #475569;
  font-size: 10px;
}

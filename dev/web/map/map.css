.map-canvas {
  position: absolute;
  /* A stacking context keeps Leaflet's panes below the app's overlays. */
  z-index: 0;
  inset: 0;
  user-select: none;

  & > canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    pointer-events: none;
  }
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  translate: -50% -50%;

  &[data-anchor='bottom'] {
    translate: -50% -100%;
  }

  &[role='img'] {
    pointer-events: none;
  }
}

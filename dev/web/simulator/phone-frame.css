:root {
  --safe-area-top: 50px;
  --safe-area-bottom: 28px;
  --system-text: light-dark(#11181a, #f2f6f7);
}

:root:has([data-style='satellite']:not([aria-hidden='true'] *)) .status-bar {
  color: #fff;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  font-family: Roboto, system-ui, sans-serif;
}

#phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

#phone > iframe {
  flex: 1;
  border: 0;
}

/* react-native-safe-area-context measures an element padded with env(safe-area-inset-*), which is 0 on a desktop. */
body > [style*='safe-area-inset'] {
  padding: var(--safe-area-top) 0 var(--safe-area-bottom) !important;
}

.install-progress {
  display: grid;
  gap: 12px;
  justify-items: center;
  margin: auto;
  font-size: 15px;
  accent-color: #126b7d;
}

.status-bar,
.camera-cutout,
.system-notice,
.home-indicator {
  position: fixed;
  z-index: 10000;
  inset-inline: 0;
  margin-inline: auto;
}

.status-bar {
  top: 0;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 104px;
  place-items: center;
  height: var(--safe-area-top);
  color: var(--system-text);
  font-size: 15px;
  font-weight: 600;
  pointer-events: none;

  & span {
    display: flex;
    gap: 7px;
    align-items: center;
  }

  & [data-time]::before {
    content: attr(data-time);
  }
}

button.camera-cutout {
  top: 3px;
  width: 116px;
  height: 44px;
  border: 8px solid transparent;
  border-radius: 22px;
  background: #000 padding-box;
}

.system-notice {
  top: 4px;
  display: grid;
  align-content: center;
  width: calc(100% - 28px);
  height: 44px;
  padding-inline: 20px;
  border-radius: 22px;
  background: #000;
  color: #fff;
  font-size: 12px;
  line-height: 16px;

  & :is(a, button) {
    overflow: hidden;
    color: #8fd8e6;
    text-align: start;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--system-text);
  pointer-events: none;
}

@media (min-width: 760px) {
  body:has(#phone > iframe) {
    gap: 44px;
    align-items: center;
    justify-content: center;
    background: light-dark(#e3eaec, #0a0d0e);
  }

  #phone:has(> iframe) {
    flex: 0 0 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 46px;
    background: Canvas;
    box-shadow:
      0 0 0 9px #0c0f10,
      0 0 0 11px #566063,
      0 24px 60px rgb(0 0 0 / 35%);
  }
}

/* A browser scrolls a clipped view to reveal a focused element; a phone never does. */
#phone [style*='overflow: hidden'] {
  overflow: clip !important;
}

#simulator {
  --panel-accent: light-dark(#126b7d, #54bfd4);
  --panel-border: light-dark(#dce3e5, #31383a);
  --panel-muted-text: light-dark(#596669, #a1adaf);

  box-sizing: border-box;
  width: 296px;
  max-height: calc(100dvh - 20px);
  margin: auto;
  padding: 18px 20px;
  border: 1px solid var(--panel-border);
  border-radius: 20px;
  background: light-dark(#fff, #1b2122);
  color: var(--system-text);
  font-size: 14px;
  line-height: 20px;
  accent-color: var(--panel-accent);

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  & h2 {
    margin: 0;
    font-size: 19px;
    font-weight: 600;
  }

  & h3 {
    margin: 18px 0 4px;
    color: var(--panel-muted-text);
    font-size: 11px;
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }

  & select {
    width: 122px;
    padding: 4px;
    border: 1px solid var(--panel-border);
    border-radius: 8px;
    background: Canvas;
    font: inherit;
  }

  & [type='checkbox'] {
    width: 18px;
    height: 18px;
    margin: 0;
  }

  /* Invisible but focusable: its label is drawn as the button. */
  & [type='file'] {
    width: 0;
    opacity: 0;
  }

  & .panel-button {
    justify-content: center;
    width: 100%;
    height: 36px;
    margin-top: 6px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#deeff2, #1e393e);
    color: var(--panel-accent);
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &:has(:focus-visible) {
      outline: auto;
    }
  }

  & :is(p, output:not(:empty)) {
    display: block;
    margin: 4px 0 0;
    color: var(--panel-muted-text);
    font-size: 13px;
  }

  & a {
    color: var(--panel-accent);
    font-size: 13px;
    overflow-wrap: anywhere;
    text-decoration: underline;
  }
}

/* Beside the frame the panel is always shown; at phone width it is a popover. */
@media (min-width: 760px) {
  #phone:has(> iframe) + #simulator:not(:empty, :popover-open) {
    position: static;
    display: block;
    margin: 0;
  }
}

/* The app and its sheets are the body's divs. The transform keeps their fixed parts inside them. */
body > div:not(:empty) {
  position: fixed;
  inset: 24px 0 0;
  height: auto !important;
  overflow: hidden;
  transform: translateZ(0);
}

#dev-panel {
  position: fixed;
  inset: 0 0 auto;
  z-index: 1;
  max-height: 100%;
  overflow: auto;
  background: #1b2433;
  color: #e8edf5;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#dev-panel summary {
  padding: 0 12px;
  font-size: 12px;
  line-height: 24px;
  cursor: pointer;
}
#dev-panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 8px 12px;
  border: 1px solid #3a475c;
  border-radius: 8px;
}
#dev-panel legend {
  padding: 0 4px;
  font-weight: 600;
}
#dev-panel p,
#dev-panel pre {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#dev-panel pre {
  max-height: 84px;
  overflow: auto;
  color: #b4c0d3;
}
#dev-panel button,
#dev-panel select {
  padding: 4px 8px;
  font: inherit;
}
#dev-panel .line {
  display: flex;
  align-items: center;
  gap: 8px;
}
#dev-panel .line > span:first-child {
  flex: 1;
}

@media (min-width: 820px) {
  body {
    background: #e6eaf0;
  }

  body > div:not(:empty),
  #dev-panel {
    inset: max(12px, 50% - 422px) auto;
    border-radius: 24px;
  }

  body > div:not(:empty) {
    left: calc(50% - 400px);
    width: 390px;
  }
  #dev-panel {
    left: calc(50% + 10px);
    width: 390px;
  }
  #dev-panel summary {
    padding: 12px 20px 0;
  }
}

.panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  transform: translateX(-50%);
  box-sizing: border-box;
  max-height: 100%;
  overflow: auto;
  border-radius: 0 0 10px 10px;
  background: #171c30;
  color: #e6ebff;
  font:
    13px/18px system-ui,
    sans-serif;
}
.panel[open] {
  width: 300px;
  padding: 0 16px 16px;
}
.panel summary {
  padding: 0 10px;
  font-size: 10px;
  line-height: 14px;
  text-align: center;
  white-space: nowrap;
  cursor: pointer;
}
.panel h2 {
  margin: 16px 0 8px;
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
  color: #a9b1bd;
}
.panel strong {
  display: block;
  color: #fff;
}
.panel button,
.panel select,
.panel .message {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 0 0 8px;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: #2a3240;
  color: inherit;
  font: inherit;
  text-align: left;
}
.panel button:hover {
  background: #2f58ee;
  cursor: pointer;
}

/* The body is the phone: its transform also confines the fixed-position modals to it. */
@media (min-width: 820px) {
  html.has-panel {
    display: grid;
    place-items: center;
    background: #dddde6;
    overflow: hidden;
  }
  .has-panel body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: visible;
    transform: translateX(-166px);
    border-radius: 4px;
    box-shadow: 0 0 0 8px #171c30;
  }
  .has-panel body > div {
    overflow: hidden;
  }
  .panel {
    left: calc(100% + 32px);
    transform: none;
    border-radius: 16px;
  }
  .panel summary {
    padding: 12px;
    font-size: 13px;
  }
}

.panel a {
  color: inherit;
}

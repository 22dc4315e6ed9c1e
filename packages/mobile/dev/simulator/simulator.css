#simulator-panel {
  display: grid;
  align-content: start;
  gap: 10px;
  overflow-y: auto;
  width: min(420px, 100%);
  max-height: calc(100vh - 32px);

  section {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 10px;
    padding: 12px 16px;
    border-radius: 16px;
    background: light-dark(#fcfcfc, #1c1c1e);
  }
  h2,
  p {
    flex-basis: 100%;
    margin: 0;
    overflow-wrap: anywhere;
  }
  h2 {
    font: 12px Inter-SemiBold;
    letter-spacing: 0.5px;
    text-transform: uppercase;
    color: light-dark(#6a6a6a, #aeaeb2);
  }
  b {
    font-family: Inter-SemiBold;
    font-weight: normal;
  }
  label {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  button,
  select {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    cursor: pointer;
    background: light-dark(#e9f1fe, #1b2f47);
    color: light-dark(#0761e0, #4da3ff);
    font: 13px Inter-Medium;
  }
  button:disabled {
    opacity: 0.5;
    cursor: default;
  }
  .notification {
    padding: 8px 12px;
    border-radius: 12px;
    background: light-dark(#f2f2f7, #2c2c2e);
  }
}

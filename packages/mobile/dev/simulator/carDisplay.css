.car-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 6px;
  box-sizing: border-box;
  width: 100%;
  aspect-ratio: 16 / 9;
  padding: 10px;
  overflow: hidden;
  border-radius: 12px;
  background: #212832;
  color: #ffffff;

  > div {
    position: relative;
  }
  > svg {
    position: absolute;
    inset: 0;
    fill: #ffffff;
  }
  polyline {
    fill: none;
    stroke: #4da3ff;
    stroke-width: 14;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .car-idle {
    margin: auto;
  }
  .car-maneuver,
  .car-warning {
    max-width: 52%;
    padding: 8px 10px;
    border-radius: 10px;
  }
  .car-maneuver {
    display: flex;
    align-items: center;
    gap: 10px;
    background: #0761e0;

    b {
      display: block;
      font-size: 18px;
    }
  }
  .car-warning {
    background: #3a2e18;
    color: #ffb840;
  }
  .car-footer {
    display: flex;
    align-items: center;
    order: 1;
    gap: 6px;
    width: 100%;
    margin-top: auto;

    span {
      flex: 1;
    }
  }
}

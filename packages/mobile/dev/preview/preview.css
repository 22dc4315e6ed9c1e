@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#e8e9ed, #0e0e10);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border-radius: 44px;
  box-shadow: 0 0 0 8px #17181b;
}

/* At a phone's width the app fills the window, and the panel follows below it. */
@media (max-width: 800px) {
  body {
    flex-direction: column;
    gap: 0;
  }
  #phone {
    width: 100%;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
}

.map,
.map > div {
  position: absolute !important;
  inset: 0;
}
/* A covered screen keeps its size, as on a phone. At height 0 its sheet would collapse. */
#phone div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.map {
  isolation: isolate;
  /* Map labels ignore the phone's text size. */
  text-size-adjust: 100%;
}
.map .maplibregl-marker {
  pointer-events: none;
}
.map small {
  position: absolute;
  left: 20px;
  color: #45474d;
  font: 9px/12px Inter-Medium;
  -webkit-text-stroke: 3px #faf9f6;
  paint-order: stroke;
}
.map[data-color-scheme='dark'] small {
  color: #d3dae5;
  -webkit-text-stroke-color: #1a2029;
}

.picker {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  padding: 12px;
}
.picker > div {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 22px;
}
.picker input {
  padding: 14px;
  border: 0;
  border-radius: 12px;
  font: 16px Inter-Medium;
}

/* The contact's web page. Old phones open it, so it uses margins, not gap or grid. */

@font-face {
  font-family: Inter-Regular;
  src: url('fonts/Inter-Regular-Latin.woff2');
  font-display: swap;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('fonts/Inter-SemiBold-Latin.woff2');
  font-weight: 400 700;
  font-display: swap;
}

/* The map's labels name this family. */
@font-face {
  font-family: Inter-Medium;
  src: url('fonts/Inter-Regular-Latin.woff2');
}

:root {
  --background: #fcfcfc;
  --card: #fff;
  --fill: #f2f2f7;
  --border: #e5e5e5;
  --text: #111114;
  --text-secondary: #6a6a6a;
  --accent: #0761e0;
  --on-accent: #fff;
  --accent-soft: #e9f1fe;
  --danger: #d70015;
  --danger-soft: #fff0f0;
  --success: #15753a;
  --success-soft: #e7f6ec;
  --warning: #955400;
  --warning-soft: #fff3dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1c1e;
    --card: #242426;
    --fill: #2c2c2e;
    --border: #48484a;
    --text: #fff;
    --text-secondary: #aeaeb2;
    --accent: #4da3ff;
    --on-accent: #06172b;
    --accent-soft: #1b2f47;
    --danger: #ff7b72;
    --danger-soft: #3f2223;
    --success: #4cd77b;
    --success-soft: #1b3325;
    --warning: #ffb840;
    --warning-soft: #3a2e18;
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 520px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 12px 20px 24px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter-Regular,
    sans-serif;
  overflow-wrap: break-word;
}
main {
  flex: 1 0 auto;
}

h1,
b,
.badge,
.button,
.directions,
.emergency {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: 600;
}
h1 {
  margin: 12px 0 6px;
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.6px;
}
p {
  margin: 0 0 14px;
}
a {
  color: var(--accent);
  text-decoration: none;
}
small {
  display: block;
  font-size: 13px;
}
small,
.secondary {
  color: var(--text-secondary);
}

header,
.row {
  display: flex;
  align-items: center;
}
header {
  flex-wrap: wrap;
  min-height: 44px;
  font-size: 17px;
}
header img {
  margin: 0 6px 0 -3px;
}
.flexible {
  flex: 1;
  min-width: 0;
}
header .flexible {
  min-width: auto;
}
.centered {
  margin: 4px 0 0;
  text-align: center;
}
.unbroken {
  display: inline-block;
}
.late,
.emergency {
  color: var(--danger);
}
.emergency,
footer a {
  display: inline-block;
  padding: 12px 4px;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  vertical-align: middle;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: inline-block;
  padding: 5px 10px;
  border-radius: 8px;
  font-size: 13px;
}
.notice {
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 12px;
}
.card {
  margin-bottom: 12px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.row > * + * {
  margin-left: 12px;
}
.plate {
  max-width: 40%;
  padding: 3px 8px;
  border: 1.5px solid;
  border-radius: 6px;
  letter-spacing: 1px;
}
.directions {
  font-size: 12px;
  text-align: center;
}

.circle {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 40px;
  height: 40px;
  margin: 0 auto;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 16px;
}

.outcome {
  width: 88px;
  height: 88px;
  margin: 40px 0 20px;
  font-size: 36px;
}

/* Without a box of its own, the buttons can stick anywhere within main. */
#actions {
  display: contents;
}
.buttons {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  margin: -8px -20px 0;
  padding: 8px 16px 0;
  background: linear-gradient(transparent, var(--background) 8px);
}
.buttons .button {
  flex: 1 1 auto;
  width: auto;
  margin: 0 4px 8px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 16px;
  line-height: 22px;
  text-align: center;
}
.button .icon {
  margin-right: 8px;
}
a:active,
button:active {
  opacity: 0.65;
}

.soft {
  background: var(--accent-soft);
  color: var(--accent);
}
.neutral {
  background: var(--fill);
  color: var(--text-secondary);
}
.danger {
  background: var(--danger-soft);
  color: var(--danger);
}
.success {
  background: var(--success-soft);
  color: var(--success);
}
.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

footer {
  margin-top: 16px;
  padding-top: 4px;
  border-top: 1px solid var(--border);
  font-size: 14px;
  text-align: center;
}
footer a {
  margin: 0 2px;
}

#map {
  position: relative;
  height: 36vh;
  min-height: 180px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-bottom: 0;
  border-radius: 16px 16px 0 0;
  background: var(--fill);
  font-family: inherit;
  /* The marker has a fixed size. */
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}
#map:not([hidden]) + #location .card {
  border-radius: 0 0 16px 16px;
}
#map small {
  position: absolute;
  z-index: 1;
  right: 8px;
  bottom: 8px;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--card);
  font-size: 10px;
}

.marker {
  --marker-color: #0761e0;
  color: var(--marker-color);
}
.marker[data-kind='panic'],
.marker[data-kind='trip'] {
  --marker-color: #d70015;
}
.marker b {
  display: block;
  width: 44px;
  height: 44px;
  margin-bottom: 16px;
  border-radius: 50%;
  border: 3px solid #fff;
  background: #505d75;
  color: #fff;
  font-size: 15px;
  line-height: 38px;
  text-align: center;
  box-shadow: 0 0 0 3px var(--marker-color), 0 3px 8px rgba(0, 0, 0, 0.4);
}
.marker::after {
  content: '';
  position: absolute;
  bottom: -8px;
  left: 14px;
  width: 10px;
  height: 10px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 14px 2px;
}

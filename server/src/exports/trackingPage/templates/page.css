/* The colours are those of the app's theme. The fonts are the reader's own, so the page is one request. */
:root {
  color-scheme: light dark;
  --background: #f3f3f6;
  --surface: #fff;
  --text: #171c30;
  --muted: #555e74;
  --border: #e2e6ef;
  --track: #d4d9e6;
  --primary: #2f58ee;
  --header: #213ea7, #2f58ee;
  --info: #2646be;
  --info-background: #eaeefd;
  --warning: #8a4b00;
  --warning-background: #fdf3e0;
  --land: #edefea;
  --water: #c9ddf5;
  --map-border: #a9afbe;
  --route: #9db2ff;
  --driven: #2f58ee;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1116;
    --surface: #181d26;
    --text: #f2f4f8;
    --muted: #a9b1bd;
    --border: #2a3240;
    --track: #39424f;
    --header: #14235f, #213ea7;
    --info: #9db2ff;
    --info-background: #1d2850;
    --warning: #f6c36b;
    --warning-background: #382a10;
    --land: #29303b;
    --water: #0f1b30;
    --map-border: #566072;
    --route: #4c5fa3;
    --driven: #7d9bff;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
strong,
h2,
dd {
  font-size: 1rem;
  font-weight: 600;
}
.column {
  max-width: 64rem;
  margin: 0 auto;
  padding: 1rem;
}
.card {
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}
.figure {
  font-family: 'DM Mono', ui-monospace, 'Roboto Mono', Consolas, monospace;
  font-weight: 500;
}
.detail {
  color: var(--muted);
  font-size: 0.875rem;
}

header {
  background: linear-gradient(var(--header));
  color: #fff;
}
header.cancelled {
  --header: #2b2e37, #555e74;
}
header .column {
  padding-block: 1.25rem;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
}
.brand .figure {
  flex: none;
  margin-left: auto;
  font-size: 0.875rem;
}
header h1 {
  display: grid;
  margin-top: 1.5rem;
}
h1 .label {
  font-size: 0.8125rem;
  font-weight: 600;
  text-transform: uppercase;
}
h1 .label:lang(en) {
  letter-spacing: 0.05em;
}
h1 .figure {
  font-size: 3.25rem;
  line-height: 1.15;
}
.headline-detail {
  color: #e6ebff;
}
.progress {
  display: flex;
  gap: 0.25rem;
  margin: 0.875rem 0;
}
.progress span {
  flex: 1;
  height: 0.375rem;
  border-radius: 1rem;
  background: #ffffff52;
}
.progress .complete {
  background: #fff;
}

.job,
.summary {
  display: grid;
  gap: 0.75rem;
}
.notice {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 0.9375rem;
}
.receipt {
  display: grid;
  align-items: center;
  gap: 0.75rem;
  padding: 1rem;
}
.button {
  padding: 0.875rem 2rem;
  border-radius: 0.75rem;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
a:hover,
a:active {
  opacity: 0.85;
}

.map {
  overflow: hidden;
  align-self: start;
}
.map svg {
  display: block;
  background: var(--water);
  font-size: 26px;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.map figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
  padding: 0.875rem 1rem;
}
.map text {
  stroke: var(--land);
  stroke-width: 0.25em;
  paint-order: stroke;
  dominant-baseline: central;
}
.land {
  fill: var(--land);
  fill-rule: evenodd;
}
.border {
  fill: none;
  stroke: var(--map-border);
  stroke-width: 1.5;
}
.route {
  fill: none;
  stroke: var(--route);
  stroke-width: 9;
}
.estimated {
  stroke-dasharray: 10 18;
}
.driven {
  stroke: var(--driven);
}
.town {
  fill: var(--muted);
}
.site {
  fill: var(--text);
  font-weight: 600;
  text-anchor: middle;
}
.origin {
  fill: var(--surface);
  stroke: var(--driven);
  stroke-width: 8;
}
.destination {
  fill: var(--text);
  stroke: var(--surface);
  stroke-width: 4;
}
.vehicle {
  fill: #fff;
}
.vehicle circle {
  fill: var(--primary);
  stroke: #fff;
  stroke-width: 6;
}
.vehicle .halo {
  stroke: none;
  opacity: 0.2;
}

.sites {
  display: grid;
  align-content: start;
  gap: 1rem;
  padding: 1rem;
  list-style: none;
}
.sites li {
  position: relative;
  padding-left: 1.75rem;
}
.sites li::before {
  content: '';
  position: absolute;
  top: 0.25rem;
  left: 0;
  box-sizing: border-box;
  width: 0.875rem;
  height: 0.875rem;
  border-radius: 0.25rem;
  background: var(--text);
}
.sites li:first-child::before {
  border: 0.25rem solid var(--driven);
  border-radius: 50%;
  background: none;
}
.sites li:first-child::after {
  content: '';
  position: absolute;
  inset: 1.375rem auto -1rem 0.375rem;
  width: 0.125rem;
  background: var(--track);
}
.summary {
  align-content: start;
}
.facts {
  padding: 0 1rem;
}
.facts div {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.8125rem 0;
}
.facts div + div {
  border-top: 1px solid var(--border);
}
dt {
  flex: none;
  color: var(--muted);
}
dd {
  text-align: right;
}

.message {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  max-width: 28rem;
  margin: 12vh auto 0;
  padding: 2rem 1.5rem;
  text-align: center;
}
.message svg {
  width: 4rem;
  padding: 1rem;
  border-radius: 1.25rem;
  background: var(--info-background);
  fill: none;
  stroke: var(--info);
  stroke-width: 1.8;
  stroke-linecap: round;
}
.message h1 {
  font-size: 1.375rem;
}
.message p {
  color: var(--muted);
}

footer {
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 1rem;
  color: var(--info);
  font-weight: 600;
}

@media (min-width: 48rem) {
  .column {
    padding: 1.5rem;
  }
  header .column {
    padding-block: 1.75rem;
  }
  h1 .figure {
    font-size: 4rem;
  }
  .job {
    grid-template-columns: 3fr 2fr;
  }
  .notice,
  .receipt {
    grid-column: 1 / -1;
  }
  .receipt {
    grid-template-columns: 1fr auto;
  }
  .map svg {
    font-size: 19px;
  }
}

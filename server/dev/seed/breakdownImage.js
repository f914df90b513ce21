import sharp from 'sharp';

const WHEEL_OFFSETS_PX = [250, 350, 450, 800, 1000];

/** A JPEG of a truck on the shoulder of a road, behind a warning triangle. */
export function renderBreakdownImage() {
  const wheels = WHEEL_OFFSETS_PX.map(
    (offsetPx) =>
      `<circle cx="${offsetPx}" cy="580" r="34" fill="#A9AEB6" stroke="#1B1C20" stroke-width="26"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7FB2E5"/><stop offset="1" stop-color="#E4EEF5"/></linearGradient>
    <rect width="1200" height="500" fill="url(#sky)"/>
    <path d="M0 420Q200 300 450 390T900 360T1200 400V600H0Z" fill="#8E9B72"/>
    <rect y="490" width="1200" height="200" fill="#C2A878"/>
    <rect y="670" width="1200" height="230" fill="#4A4D55"/>
    <path d="M0 695H1200" stroke="#E8C33C" stroke-width="10"/>
    <path d="M0 850H1200" stroke="#F2F2F2" stroke-width="12" stroke-dasharray="130 90"/>
    <path d="M150 310H850L820 510H180Z" fill="#6F7682"/>
    <path d="M290 320V500M430 320V500M570 320V500M710 320V500" stroke="#575D68" stroke-width="12"/>
    <path d="M145 320Q500 240 855 320Z" fill="#27479B"/>
    <rect x="170" y="510" width="900" height="40" fill="#2A2C32"/>
    <path d="M880 300H1040L1085 420V560H880Z" fill="#F4F5F7"/>
    <path d="M960 330H1025L1058 420H960Z" fill="#31465C"/>
    ${wheels.join('')}
    <path d="M110 640L170 750H50Z" fill="none" stroke="#D62B2B" stroke-width="18" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

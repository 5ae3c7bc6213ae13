import type { StoredPhoto } from '../../src/services/scenes/photoPicker';

const COAST_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2F7FD8"/><stop offset=".7" stop-color="#A8D8F4"/><stop offset="1" stop-color="#FFE9CC"/></linearGradient>
<linearGradient id="sea" x2="0" y2="1"><stop stop-color="#1674A8"/><stop offset=".7" stop-color="#5FDCCB"/></linearGradient>
<radialGradient id="sun"><stop offset=".15" stop-color="#FFF"/><stop offset=".2" stop-color="#FFF6D8" stop-opacity=".7"/><stop offset="1" stop-color="#FFF6D8" stop-opacity="0"/></radialGradient>
<path d="M0 0h160v70H0z" fill="url(#sky)"/><circle cx="94" cy="46" r="28" fill="url(#sun)"/>
<path d="M104 70q12-9 20-7t14-6 22 4v9z" fill="#7FA9C4"/><path d="M0 70h160v50H0z" fill="url(#sea)"/>
<path d="M0 38q14-6 24 6t22 10 28 17H0z" fill="#4E8A86"/><path d="M0 54q16-2 26 10t34 16Q30 86 0 84z" fill="#2C6650"/>
<path d="M0 90q40-4 76 7t84 5v18H0z" fill="#FFF" opacity=".8"/><path d="M0 93q40-5 76 6t84 7v14H0z" fill="#F0D9AE"/>
<path d="M86 77V63l7 14zm-1 0V66l-5 11zm-6 1h15l-2 2H81z" fill="#FFF"/></svg>`;

/** A bright landscape image, which needs both positioning and dimming as a background. */
export const SAMPLE_PHOTO: StoredPhoto = {
  uri: `data:image/svg+xml;base64,${btoa(COAST_SVG)}`,
  width: 1600,
  height: 1200,
};

const DAY_MS = 86_400_000;
const J2000_AT = Date.UTC(2000, 0, 1, 12);
const MEAN_DEGREES_PER_DAY = 12.190749117;

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent'] as const;
type MoonPhase = (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];

function getSine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

/** Returns the Moon's angle east of the Sun in degrees: 0 at new moon and 180 at full moon. */
export function getElongation(timestamp: number): number {
  const days = (timestamp - J2000_AT) / DAY_MS;
  const meanElongation = 297.8501921 + MEAN_DEGREES_PER_DAY * days;
  const solarAnomaly = 357.5291092 + 0.985600282 * days;
  const lunarAnomaly = 134.9633964 + 13.06499295 * days;
  const elongation =
    meanElongation +
    6.289 * getSine(lunarAnomaly) -
    2.1 * getSine(solarAnomaly) +
    1.274 * getSine(2 * meanElongation - lunarAnomaly) +
    0.658 * getSine(2 * meanElongation) +
    0.214 * getSine(2 * lunarAnomaly);
  return ((elongation % 360) + 360) % 360;
}

/** Returns the lit fraction of the disc. */
export function getIllumination(elongation: number): number {
  return (1 - getSine(elongation + 90)) / 2;
}

/** A principal phase lasts from half a day before its instant to half a day after it. */
export function getMoonPhase(elongation: number): MoonPhase {
  const quarterIndex = Math.round(elongation / 90);
  return Math.abs(elongation - 90 * quarterIndex) <= MEAN_DEGREES_PER_DAY / 2
    ? PRINCIPAL_PHASES[quarterIndex % 4]!
    : INTERMEDIATE_PHASES[Math.floor(elongation / 90)]!;
}

export function findNextFullMoon(now: number): number {
  const msPerDegree = DAY_MS / MEAN_DEGREES_PER_DAY;
  let timestamp = now + ((540 - getElongation(now)) % 360) * msPerDegree;
  for (let iteration = 0; iteration < 4; iteration++) timestamp += (180 - getElongation(timestamp)) * msPerDegree;
  return timestamp;
}

import fc from 'fast-check';
import { getDefaultSize, isWidgetType, WIDGET_CATALOG, WIDGET_TYPES } from './catalog';
import { isConfigurableType, parseWidgetConfig } from './configs';
import { getCurrencyPair, getUnitPair } from './conversionPairs';
import { estimateTextWidth, fitGrid, fitParagraphs, truncateStart } from './fitting';
import { describeHostedItem } from './hosted';
import { findNextFullMoon, getElongation, getIllumination, getMoonPhase } from './moon';
import { resolvePlaces } from './places';
import { spellTime } from './timeInWords';

describe('catalog', () => {
  test('has 34 widgets whose default size is within their limits on every grid', () => {
    expect(WIDGET_TYPES).toHaveLength(34);
    for (const columnCount of [4, 5, 6]) {
      const invalidTypes = WIDGET_TYPES.filter(type => {
        const { minW, minH, maxW, maxH } = WIDGET_CATALOG[type];
        const { w, h } = getDefaultSize(type, columnCount);
        return w < minW || w > Math.min(maxW, columnCount) || h < minH || h > maxH;
      });
      expect(invalidTypes).toEqual([]);
    }
  });

  test.each(['constructor', '__proto__', 'weather'])('does not take %s for a widget type', ref => {
    expect([isWidgetType(ref), isConfigurableType(ref)]).toEqual([false, false]);
  });
});

describe('configuration', () => {
  test('replaces an invalid field and keeps the others', () => {
    expect(parseWidgetConfig('countdown', { title: 'Trip', date: '2027-02-30', startDate: 7 })).toEqual({
      title: 'Trip',
      date: null,
      startDate: null,
    });
  });

  test('turns any JSON into a configuration that parses to itself', () => {
    const typeArbitrary = fc.constantFrom(...WIDGET_TYPES.filter(isConfigurableType));
    const property = fc.property(typeArbitrary, fc.jsonValue(), (type, value) => {
      const keys = Object.keys(parseWidgetConfig(type, {}));
      const config = parseWidgetConfig(type, Object.fromEntries(keys.map(key => [key, value])));
      expect(parseWidgetConfig(type, config)).toEqual(config);
    });
    fc.assert(property, { seed: 8 });
  });

  test('falls back from unknown places and incompatible units', () => {
    const names = [...parseWidgetConfig('worldClock', {}).placeNames, 'Atlantis'];
    expect(resolvePlaces(names).map(place => place.timeZone)).toEqual([
      'America/New_York',
      'Europe/London',
      'Asia/Tokyo',
    ]);
    expect(getUnitPair({ from: 'pound', to: 'meter' })).toEqual(['mile', 'kilometer']);
  });

  test('converts to the currency of the region by default', () => {
    expect(['US', 'MX'].map(region => getCurrencyPair({ from: null, to: null }, region))).toEqual([
      ['EUR', 'USD'],
      ['USD', 'MXN'],
    ]);
  });
});

describe('moon', () => {
  // Lunar eclipses happen at full moon, and solar eclipses at new moon.
  test.each(['2019-01-21T05:16Z', '2025-03-14T06:55Z', '2025-09-07T18:09Z'])('finds the full moon of %s', text => {
    const fullAt = Date.parse(text);
    for (const daysBefore of [0.5, 12, 28]) {
      expect(Math.abs(findNextFullMoon(fullAt - daysBefore * 86_400_000) - fullAt)).toBeLessThan(3_600_000);
    }
  });

  test.each([
    ['2024-04-08T18:21Z', 'new', 0],
    ['2024-04-12T12:00Z', 'waxingCrescent', 0.18],
    ['2024-04-15T19:13Z', 'firstQuarter', 0.5],
    ['2024-04-23T23:49Z', 'full', 1],
    ['2024-04-27T12:00Z', 'waningGibbous', 0.88],
    ['2024-05-01T11:27Z', 'lastQuarter', 0.5],
  ])('%s is %s', (text, expectedPhase, expectedIllumination) => {
    const elongation = getElongation(Date.parse(text));
    expect(getMoonPhase(elongation)).toBe(expectedPhase);
    expect(getIllumination(elongation)).toBeCloseTo(expectedIllumination, 1);
  });
});

test.each([
  [0, 0, 'It’s twelve o’clock', 'Son las doce en punto'],
  [1, 1, 'It’s one past one', 'Es la una y uno'],
  [9, 15, 'It’s quarter past nine', 'Son las nueve y cuarto'],
  [9, 20, 'It’s twenty past nine', 'Son las nueve y veinte'],
  [9, 23, 'It’s nine twenty-three', 'Son las nueve y veintitrés'],
  [14, 30, 'It’s half past two', 'Son las dos y media'],
  [12, 35, 'It’s twenty-five to one', 'Es la una menos veinticinco'],
  [21, 41, 'It’s nine forty-one', 'Son las nueve y cuarenta y uno'],
  [23, 58, 'It’s two to twelve', 'Son las doce menos dos'],
])('spells %i:%i', (hour, minute, ...expectedTexts) => {
  expect(['en', 'es'].map(language => spellTime(hour, minute, language).lines.join(' '))).toEqual(expectedTexts);
});

describe('fitting', () => {
  test('keeps the cells of a grid within its area', () => {
    const lengthArbitrary = fc.integer({ min: 40, max: 500 });
    const property = fc.property(
      fc.integer({ min: 1, max: 20 }),
      lengthArbitrary,
      lengthArbitrary,
      (itemCount, width, height) => {
        const { count, cell } = fitGrid(itemCount, { width, height }, { width: 40, height: 40 });
        expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(40);
        expect(Math.floor(width / cell.width) * Math.floor(height / cell.height)).toBeGreaterThanOrEqual(count);
      },
    );
    fc.assert(property, { seed: 8 });
  });

  test('fits every Spanish time legibly into the smallest word clock', () => {
    const sizes = Array.from({ length: 720 }, (_, minutes) => {
      const { lines } = spellTime(Math.floor(minutes / 60), minutes % 60, 'es');
      return fitParagraphs(lines, { width: 79, height: 108 }, 1.3).size;
    });
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(11);
  });

  test('keeps the end of a long expression', () => {
    const text = truncateStart('123456789 + 987654321', 6);
    expect(text).toBe('…7654321');
    expect(estimateTextWidth(text)).toBeLessThanOrEqual(6);
  });
});

test.each([
  ['its declared size', {}, { w: 3, minW: 3, maxW: 7 }],
  ['its resize limits', { minSize: 70, maxSize: 360 }, { w: 3, minW: 1, maxW: 4 }],
  ['its target cell count', { minSize: 70, targetCellCount: 2 }, { w: 2, minW: 1, maxW: 7 }],
  ['a fixed size', { minSize: 70, isResizable: false }, { w: 3, minW: 3, maxW: 3 }],
  ['the width of the grid', { size: 900, targetCellCount: 9 }, { w: 4, minW: 4, maxW: 7 }],
])('a hosted widget respects %s', (_name, fields, expectedSpans) => {
  const extent = { size: 180, minSize: 0, maxSize: 0, targetCellCount: 0, isResizable: true, ...fields };
  const grid = { cellWidth: 90, cellHeight: 110, columnCount: 4, rowCount: 6, gap: 10 };
  const { w, config } = describeHostedItem({ width: extent, height: extent }, grid);
  expect({ w, ...config }).toMatchObject(expectedSpans);
});

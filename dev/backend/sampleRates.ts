import express, { type Router } from 'express';

/** Sample values for development, not market rates. */
// prettier-ignore
const RATES_PER_EURO = {
  USD: 1.1, JPY: 165, CZK: 25, DKK: 7.46, GBP: 0.85, HUF: 395, PLN: 4.3, RON: 5, SEK: 11.2, CHF: 0.95, ISK: 148,
  NOK: 11.6, TRY: 48, AUD: 1.7, BRL: 6.2, CAD: 1.55, CNY: 8, HKD: 8.6, IDR: 18_000, ILS: 4, INR: 95, KRW: 1_550,
  MXN: 22, MYR: 4.9, NZD: 1.85, PHP: 64, SGD: 1.45, THB: 38, ZAR: 20,
};

// prettier-ignore
const RATES_PER_DOLLAR = {
  ARS: 1_400, BOB: 6.9, CLP: 950, COP: 4_000, CRC: 505, CUP: 24, DOP: 62, GTQ: 7.7, HNL: 26, NIO: 36.8, PAB: 1,
  PEN: 3.6, PYG: 7_400, UYU: 40, VES: 200,
};

const SOURCE_NAME = 'Sample Bank';

export const SAMPLE_RATE_PATHS = ['/rates/euro.xml', '/rates/dollar.json'] as const;

function getCurrentDate(): string {
  return new Date().toISOString().slice(0, 10);
}

export function formatEcbFeed(date: string, rates: Record<string, number | string>): string {
  const cubes = Object.entries(rates).map(([currency, rate]) => `<Cube currency='${currency}' rate='${rate}'/>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <gesmes:subject>Sample rates</gesmes:subject>
  <gesmes:Sender><gesmes:name>${SOURCE_NAME}</gesmes:name></gesmes:Sender>
  <Cube><Cube time='${date}'>${cubes.join('')}</Cube></Cube>
</gesmes:Envelope>`;
}

/** Serves one rate source in each format that the server reads. */
export function createSampleRatesRouter(): Router {
  const [euroPath, dollarPath] = SAMPLE_RATE_PATHS;
  return express
    .Router()
    .get(euroPath, (_request, response) => response.type('xml').send(formatEcbFeed(getCurrentDate(), RATES_PER_EURO)))
    .get(dollarPath, (_request, response) =>
      response.json({ base: 'USD', date: getCurrentDate(), source: SOURCE_NAME, rates: RATES_PER_DOLLAR }),
    );
}

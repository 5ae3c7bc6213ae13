import { readFileSync } from 'node:fs';
import { Router } from 'express';
import { SAMPLE_APPS } from '../samples/apps';
import { SAMPLE_ICON_PACKS, SAMPLE_SHORTCUTS } from '../samples/launcher';

type PackName = (typeof SAMPLE_ICON_PACKS)[number]['packageName'];

const PACK_STYLES: Record<PackName, (color: string) => [shape: string, glyphColor: string]> = {
  'org.example.icons.neon': color => [
    `<circle cx="26" cy="26" r="24.5" fill="#0C0E1E" stroke="${color}" stroke-width="2.5"/>`,
    '#fff',
  ],
  'org.example.icons.pastel': color => [
    `<rect width="52" height="52" rx="15" fill="#fff"/><rect width="52" height="52" rx="15" fill="${color}30"/>`,
    color,
  ],
};

function drawDisc(color: string): string {
  return `<circle cx="26" cy="26" r="26" fill="${color}"/>`;
}

function drawIcon(iconName: string, shape: string, glyphColor: string): string {
  const glyph = readFileSync(`node_modules/lucide-static/icons/${iconName}.svg`, 'utf8');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 52 52" color="${glyphColor}">` +
    `${shape}<g transform="translate(14 14)">${glyph}</g></svg>`
  );
}

/** Serves the icons of the sample apps, icon packs and shortcuts. */
export function createIconRouter(): Router {
  const router = Router();
  function serveIcon(path: string, ...icon: Parameters<typeof drawIcon>): void {
    router.get(path, (_request, response) => void response.type('svg').send(drawIcon(...icon)));
  }
  for (const { packageName, iconName, color } of SAMPLE_APPS) {
    serveIcon(`/app-icons/${packageName}.svg`, iconName, drawDisc(color), '#fff');
    for (const pack of SAMPLE_ICON_PACKS) {
      serveIcon(
        `/icon-packs/${pack.packageName}/${packageName}.svg`,
        iconName,
        ...PACK_STYLES[pack.packageName](color),
      );
    }
  }
  for (const [, iconName] of SAMPLE_SHORTCUTS) {
    serveIcon(`/shortcut-icons/${iconName}.svg`, iconName, drawDisc('#E8EEFC'), '#0A58D0');
  }
  return router;
}

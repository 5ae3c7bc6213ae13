import { createElement } from '../dom';
import { DocumentError } from '../errors';
import type { DocumentModel, DocumentSource } from '../types';

const ARTWORK_BAR_HEIGHTS = [12, 26, 44, 30, 52, 22, 10];

function loadMetadata<Player extends HTMLMediaElement>(player: Player, url: string): Promise<Player> {
  return new Promise((resolve, reject) => {
    player.onloadedmetadata = () => resolve(player);
    player.onerror = () => reject(new DocumentError('unsupported', `media error ${player.error?.code}`));
    player.setAttribute('controlslist', 'nodownload noremoteplayback');
    player.controls = true;
    player.src = url;
  });
}

function createArtwork(): HTMLElement {
  const artwork = createElement('div', 'artwork');
  for (const height of ARTWORK_BAR_HEIGHTS) artwork.appendChild(createElement('div')).style.height = `${height}%`;
  return artwork;
}

export async function renderMedia({ bytes, fileName }: DocumentSource): Promise<DocumentModel> {
  // A blob URL is seekable, while the document URL does not serve ranges.
  const url = URL.createObjectURL(new Blob([bytes]));
  const video = await loadMetadata(createElement('video'), url);
  const player = video.videoWidth > 0 ? video : await loadMetadata(createElement('audio'), url);
  const title = createElement('p', '', fileName.replace(/^.*\/|\.\w+$/g, ''));
  return {
    layout: 'media',
    sectionCount: 1,
    getParagraphs: () => [],
    createView(container, onMove) {
      container.append(
        createElement('div', 'layer player', ...(player === video ? [] : [createArtwork(), title]), player),
      );
      player.ontimeupdate = onMove;
      player.autoplay = true;
      return {
        getPosition: () => ({
          sectionIndex: 0,
          fraction: player.ended ? 0 : player.currentTime / player.duration || 0,
        }),
        setPosition({ fraction }) {
          if (Number.isFinite(player.duration)) player.currentTime = fraction * player.duration;
          return Promise.resolve();
        },
        destroy: () => player.pause(),
      };
    },
  };
}

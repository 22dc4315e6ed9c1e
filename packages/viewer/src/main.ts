// Keeps the contact's web page current, and adds the map. The server renders
// all text, so the page is complete without this script.

import type { LiveMap } from './liveMap';

const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15_000;

const mapElement = document.getElementById('map')!;
const connectionNotice = document.getElementById('connection')!;
const refreshUrl = document.getElementById('refresh')!.getAttribute('href')!;

let liveMapPromise: Promise<LiveMap | null> | undefined;

/** Resolves with null in a browser that cannot run MapLibre. */
function loadMap(): Promise<LiveMap | null> {
  mapElement.hidden = false;
  return import('./liveMap')
    .then(({ createLiveMap }) => createLiveMap(mapElement))
    .catch(() => null);
}

async function updateMap(): Promise<void> {
  if (document.getElementById('position')) liveMapPromise ??= loadMap();
  const liveMap = await liveMapPromise;
  const positionElement = document.getElementById('position');
  mapElement.hidden = !liveMap || !positionElement;
  if (positionElement) liveMap?.showPosition(positionElement.dataset);
}

function replaceLiveElements(newPage: Document): void {
  document.querySelectorAll('[data-live]').forEach(element => {
    const newHtml = newPage.getElementById(element.id)!.innerHTML;
    // An unchanged element keeps its focus and any tap in progress.
    if (element.innerHTML !== newHtml) element.innerHTML = newHtml;
  });
}

function fetchPage(): void {
  const request = new XMLHttpRequest();
  request.open('GET', refreshUrl);
  request.responseType = 'document';
  request.timeout = REQUEST_TIMEOUT_MS;
  request.onloadend = () => {
    if (request.status === 404) return window.location.reload();
    setTimeout(refreshWhenVisible, REFRESH_INTERVAL_MS);
    connectionNotice.hidden = request.status === 200;
    if (request.status !== 200) return;
    replaceLiveElements(request.response);
    void updateMap();
  };
  request.send();
}

// A refresh shows the traveller that this contact is watching.
function refreshWhenVisible(): void {
  if (document.hidden) {
    document.addEventListener('visibilitychange', refreshWhenVisible, {
      once: true,
    });
  } else {
    fetchPage();
  }
}

void updateMap();
refreshWhenVisible();

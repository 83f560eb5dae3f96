// Keeps the title and each `data-live` element current by fetching the page again: on each server-sent
// event, or at an interval while there is no stream.
const MIN_REFRESH_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 5000;
const POLLING_INTERVAL_MS = 30_000;

const connectionStatus = document.getElementById('connection-status');
const pageUrl =
  document.querySelector('link[rel=canonical]')?.href ?? location.pathname + location.search;
let eventSource = null;
let isRefreshing = false;
let isStale = false;

function replaceRegion(region, freshRegion) {
  const focusedHref = region.querySelector('a:focus')?.href;
  region.replaceWith(freshRegion);
  [...freshRegion.querySelectorAll('a')].find((link) => link.href === focusedHref)?.focus();
}

async function refreshRegions() {
  const response = await fetch(pageUrl);
  if (response.redirected) {
    // The session has ended. Navigating to this page makes the sign-in return to it.
    location.assign(pageUrl);
    return;
  }
  const freshDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (response.ok) {
    document.title = freshDocument.title;
  }
  for (const region of document.querySelectorAll('[data-live]')) {
    const freshRegion = freshDocument.getElementById(region.id);
    if (freshRegion && !freshRegion.isEqualNode(region)) {
      replaceRegion(region, freshRegion);
    }
  }
}

/** Runs one refresh at a time, and one more if events arrived meanwhile. */
async function scheduleRefresh() {
  isStale = true;
  if (isRefreshing) {
    return;
  }
  isRefreshing = true;
  while (isStale) {
    isStale = false;
    try {
      await refreshRegions();
      connectionStatus.hidden = eventSource?.readyState !== EventSource.CLOSED;
    } catch {
      connectionStatus.hidden = false;
    }
    await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
  }
  isRefreshing = false;
}

/** A hidden tab holds no stream, because HTTP/1.1 browsers allow only six connections to an origin. */
function updateConnection() {
  eventSource?.close();
  eventSource = null;
  if (document.hidden) {
    return;
  }
  eventSource = new EventSource('/console/events');
  eventSource.onopen = scheduleRefresh;
  eventSource.onmessage = scheduleRefresh;
  eventSource.onerror = () => {
    scheduleRefresh();
    // EventSource retries a network error by itself, but not an HTTP error.
    if (eventSource.readyState === EventSource.CLOSED) {
      setTimeout(updateConnection, RECONNECT_DELAY_MS);
    }
  };
}

if (document.querySelector('main [data-live]')) {
  document.addEventListener('visibilitychange', updateConnection);
  updateConnection();
}

setInterval(() => {
  if (!eventSource) {
    scheduleRefresh();
  }
}, POLLING_INTERVAL_MS);

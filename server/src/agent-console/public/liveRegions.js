// Keeps each `data-live` element current: on a server-sent event, it fetches the page and swaps them in.
const MIN_REFRESH_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 5000;

const connectionStatus = document.getElementById('connection-status');
let eventSource;
let isRefreshing = false;
let isStale = false;

function replaceRegion(region, freshRegion) {
  const focusedHref = region.querySelector('a:focus')?.href;
  region.replaceWith(freshRegion);
  [...freshRegion.querySelectorAll('a')].find((link) => link.href === focusedHref)?.focus();
}

async function refreshRegions() {
  const response = await fetch(
    document.querySelector('link[rel=canonical]')?.href ?? location.href,
  );
  if (response.redirected) {
    // The session has ended.
    location.assign(response.url);
    return;
  }
  const freshDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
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
      connectionStatus.hidden = eventSource.readyState !== EventSource.CLOSED;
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

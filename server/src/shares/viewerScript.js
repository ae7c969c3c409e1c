// Runs in the viewer's browser. The server renders all values and wording; see renderReadings.ts.

const viewer = document.getElementById('viewer');
const { readingsUrl, pollIntervalMs, timeoutMs, staleAgeMs } = viewer.dataset;
let receivedAtMs = Date.now();

function getReadings() {
  return document.getElementById('readings');
}

/** Ages the frame by the browser's clock, so that it turns stale also when no response arrives. */
function updateFrameAge() {
  const readings = getReadings();
  const frameTimeMs = receivedAtMs - Number(readings.dataset.ageMs);
  readings.classList.toggle('is-stale', Date.now() - frameTimeMs >= Number(staleAgeMs));
  readings.querySelector('time').textContent = new Date(frameTimeMs).toLocaleTimeString();
}

async function refreshReadings() {
  const response = await fetch(readingsUrl, { signal: AbortSignal.timeout(Number(timeoutMs)) });
  if (response.ok) {
    viewer.innerHTML = await response.text();
    receivedAtMs = Date.now();
  }
  return response.status;
}

async function pollReadings() {
  const statusCode = await refreshReadings().catch(() => undefined);
  if (statusCode === 404) {
    // The share has ended, and its URL now serves the page that says so.
    location.reload();
    return;
  }
  getReadings().classList.toggle('is-offline', statusCode !== 200);
  setTimeout(pollReadings, Number(pollIntervalMs));
}

setInterval(updateFrameAge, 250);
pollReadings();

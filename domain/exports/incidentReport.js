import { getDatePart } from '../calendar';
import { formatDateWithYear, formatTime } from '../format';
import { getIncidentTitle } from '../incidents';
import { instantToWallClock } from '../timeZone';
import { html, renderPage } from './html';

const renderPhoto = (dataUri, index) =>
  html`<div class="photo">
    <div class="muted">Photo ${index + 1}</div>
    <img src="${dataUri}" alt="" />
  </div>`;

/** Returns the HTML of one incident with its photos. */
export function buildIncidentReport({ incident, photoDataUris, profile, timeZone }) {
  function formatInstant(instant) {
    const wallClock = instantToWallClock(instant, timeZone);
    return `${formatDateWithYear(getDatePart(wallClock))}, ${formatTime(wallClock)}`;
  }
  return renderPage({
    title: getIncidentTitle(incident),
    details: [
      ['Happened', `${formatInstant(incident.occurred_at)} (${timeZone})`],
      ['Logged', formatInstant(incident.created_at)],
      ['Driver', `${profile.name}, employee ID ${profile.employee_id}`],
      ['Bus', incident.bus_no],
      ['Route', incident.route],
    ],
    content: html`<h2>What happened</h2>
      <p class="text">${incident.description}</p>
      ${photoDataUris.length > 0 ? html`<h2>Photos</h2>` : ''} ${photoDataUris.map(renderPhoto)}`,
  });
}

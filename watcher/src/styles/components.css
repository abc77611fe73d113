/* Status */

[data-tone] {
  --status-fill: var(--surface);
  --status-title: var(--text);
  --status-text: var(--text-secondary);
  --badge-fill: var(--surface-muted);
  --badge-text: var(--text-secondary);
  --note-fill: var(--surface-muted);
}

[data-tone='live'] {
  --badge-fill: var(--success-fill);
  --badge-text: var(--success-text);
}

[data-tone='warning'] {
  --badge-fill: var(--warning-fill);
  --badge-text: var(--warning-text);
}

[data-tone='overdue'] {
  --status-fill: var(--error-fill);
  --status-title: var(--error-text);
  --status-text: var(--text);
  --badge-fill: var(--alarm);
  --badge-text: var(--on-accent);
  --note-fill: var(--surface);
}

[data-tone='sos'] {
  --status-fill: var(--alarm);
  --status-title: var(--on-accent);
  --status-text: var(--on-accent);
  --badge-fill: var(--on-accent);
  --badge-text: var(--alarm);
  --note-fill: var(--scrim);
}

.status {
  display: grid;
  gap: 14px;
  padding: 14px 16px 16px;
  background: var(--status-fill);
  color: var(--status-title);
}

.status-text {
  display: grid;
  gap: 6px;
}

.status p {
  color: var(--status-text);
}

.note {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--note-fill);
  font-size: 0.8125rem;
}

.disclaimer {
  font-weight: 600;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 700 1.25rem/1.2 var(--heading-font);
}

.brand svg {
  width: 28px;
  height: 28px;
  border-radius: 8px;
  background: var(--accent);
  fill: var(--on-accent);
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-left: auto;
  padding: 6px 12px;
  border-radius: 999px;
  background: var(--badge-fill);
  color: var(--badge-text);
}

.badge::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.badge,
.overline {
  font:
    600 0.75rem/1.33 Inter,
    system-ui,
    sans-serif;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

/* Map */

.map-pane .map,
.map-message {
  position: absolute;
  inset: 0;
}

.map-message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 24px;
  color: var(--text-secondary);
  text-align: center;
}

.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}

.map-controls button {
  border: 1px solid var(--map-control-border);
  border-radius: 12px;
  background: var(--map-control);
  color: var(--on-accent);
}

.map-credit {
  position: absolute;
  bottom: 0;
  left: 0;
  margin: 6px;
  padding: 0 6px;
  border-radius: 6px;
  background: var(--map-caption);
  color: var(--text-secondary);
  font-size: 0.6875rem;
}

/* Details */

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.overline {
  color: var(--accent-text);
}

.coordinates,
.metrics dd {
  font: 700 1.375rem/1.2 var(--heading-font);
}

.coordinates {
  user-select: all;
}

.metrics {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.metrics div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
}

.metrics div + div {
  padding-left: 12px;
  border-left: 1px solid var(--border);
}

.critical {
  color: var(--error-text);
}

.facts {
  gap: 0;
  padding-block: 2px;
}

.facts div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding-block: 12px;
}

.facts div + div {
  border-top: 1px solid var(--border);
}

.facts dt {
  flex: none;
  max-width: 50%;
}

.facts dd {
  font-weight: 600;
  text-align: right;
}

.steps ol {
  display: grid;
  gap: 10px;
  padding: 0;
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 10px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 1.5rem;
  border-radius: 50%;
  background: var(--error-fill);
  color: var(--error-text);
  font-weight: 600;
  line-height: 1.5rem;
  text-align: center;
}

/* The switch that silences the alarm comes first while it sounds. */
.sounding {
  order: -1;
}

.footnote {
  padding-inline: 16px;
  text-align: center;
}

/* Controls */

.icon {
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.pill-button {
  gap: 6px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
}

[role='switch'] {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 2px;
  border-radius: 999px;
  background: var(--border-strong);
  appearance: none;
  cursor: pointer;
}

[role='switch']::before {
  content: '';
  display: block;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--on-accent);
}

[role='switch']:checked {
  background: var(--accent);
}

[role='switch']:checked::before {
  margin-left: auto;
}

.page {
  --map-height: 42vh;

  display: grid;
  grid-template: 'status' auto 'map' max(180px, var(--map-height)) 'details' 1fr / minmax(0, 1fr);
  min-height: 100vh;
}

/* Leaves room for what to do. */
.page:is([data-tone='sos'], [data-tone='overdue']) {
  --map-height: 30vh;
}

.status {
  grid-area: status;
}

.map-pane {
  grid-area: map;
  position: relative;
  border-block: 1px solid var(--border);
  background: var(--surface-muted);
}

.details {
  grid-area: details;
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px 16px 32px;
}

.message-page {
  max-width: 460px;
  margin: 0 auto;
  padding: 20vh 16px 16px;
}

.message-page .status {
  gap: 24px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
}

@media (min-width: 800px) {
  .page {
    grid-template: 'status map' auto 'details map' 1fr / 400px minmax(0, 1fr);
  }

  .page .status {
    border-bottom: 1px solid var(--border);
  }

  .map-pane {
    position: sticky;
    top: 0;
    height: 100vh;
    border-block: 0;
    border-left: 1px solid var(--border);
  }
}

import 'maplibre-gl/dist/maplibre-gl.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/components.css';

import { render } from 'preact';

import { WatcherPage } from './components/WatcherPage';
import { INITIAL_SNAPSHOT, pollShare, type Snapshot } from './polling';

function renderPage(snapshot: Snapshot): void {
  render(<WatcherPage snapshot={snapshot} />, document.body);
}

renderPage(INITIAL_SNAPSHOT);
void pollShare(`${location.pathname}/state`, renderPage);

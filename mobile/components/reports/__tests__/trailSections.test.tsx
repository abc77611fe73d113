import { describe, expect, it, jest } from '@jest/globals';
import { MS_PER_DAY } from '@lodgepole/core/units/time';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { MapThumbnail } from '../../map/MapThumbnail';
import { PhotoGallery } from '../../photos/PhotoGallery';
import { TrailThumbnail } from '../../trails/TrailThumbnail';
import { ConditionsSection } from '../ConditionsSection';
import { RatingSection } from '../RatingSection';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function openReportSheet(note: string) {
  await renderWithServices(<ConditionsSection trail={buildTrail()} />);
  await pressButton('Report condition');
  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), note);
}

describe('Report condition', () => {
  it('queues the report', async () => {
    await openReportSheet('Deep at the creek');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Mud' }));
    await pressButton('Send report');

    expect(screen.getByTestId('condition-report')).toHaveTextContent(
      /Mud.*Queued.*Deep at the creek/,
    );
  });

  it('requires a tag', async () => {
    await openReportSheet('');

    await pressButton('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one condition.');
  });

  it('flags a note that is too long', async () => {
    await openReportSheet('🥾'.repeat(281));

    expect(screen.getByRole('alert')).toHaveTextContent(/^281 \/ 280/);
  });

  it('asks before it discards a note', async () => {
    await openReportSheet('Deep at the creek');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Deep at the creek')).toBeOnTheScreen();
  });
});

describe('a trail that was cached 2 days ago', () => {
  async function renderCachedTrail() {
    const services = createTestServices();
    const servedAt = new Date(services.clock.getNowMs() - 2 * MS_PER_DAY).toISOString();
    const reports = [
      { id: 'mud', trailId: 'summit', tags: ['mud'], note: '', createdAt: servedAt },
    ];
    await renderWithServices(
      <ConditionsSection trail={buildTrail({ servedAt, reports })} />,
      services,
    );
  }

  it('adds that time to the age of its reports', async () => {
    await renderCachedTrail();

    expect(screen.getByText('A hiker · 2 days ago')).toBeOnTheScreen();
  });

  it('shows when its reports were updated', async () => {
    await renderCachedTrail();

    expect(screen.getByText('Updated 2 days ago')).toBeOnTheScreen();
  });
});

it('shows the chosen stars as queued', async () => {
  await renderWithServices(
    <RatingSection trail={buildTrail({ ratingAvg: 4.5, ratingCount: 2 })} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('opens a photo with its license', async () => {
  const photo = { url: '/a.webp', thumbnailUrl: '/b.webp', credit: 'Jo Doe', license: 'CC BY 4.0' };
  await renderWithServices(<PhotoGallery trail={buildTrail({ photos: [photo] })} />);

  await pressButton('Open photo 1 by Jo Doe');

  expect(screen.getByText('CC BY 4.0')).toBeOnTheScreen();
});

it('replaces a card photo that does not load with the map', async () => {
  await renderWithServices(
    <TrailThumbnail trail={buildTrail({ photoUrls: ['/a.webp'] })} style={null} />,
  );

  await fireEventAsync(screen.getByTestId('photo', { hidden: true }), 'error', { nativeEvent: {} });

  expect(screen.UNSAFE_queryAllByType(MapThumbnail)).toHaveLength(1);
});

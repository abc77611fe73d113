import { expect, it } from '@jest/globals';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { showToast } from '../../../lib/toast/toastStore';
import { Button } from '../Button';
import { ModalWindow } from '../ModalWindow';
import { ToastHost } from '../ToastHost';

function ScreenWithModal(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && <ModalWindow accessibilityLabel="Options" onClose={() => setIsOpen(false)} />}
      <ToastHost />
    </>
  );
}

async function showToastOverModal(message: string): Promise<void> {
  const services = await renderWithServices(<ScreenWithModal />);
  await fireEventAsync.press(screen.getByText('Open'));
  await act(async () => showToast(services, message));
}

it('shows a toast inside the open modal', async () => {
  await showToastOverModal('Copied');

  expect(within(screen.getByLabelText('Options')).getByText('Copied')).toBeTruthy();
});

it('shows no second toast behind the open modal', async () => {
  await showToastOverModal('Copied');

  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
});

it('keeps a toast after the modal closes', async () => {
  await showToastOverModal('Copied');

  await fireEventAsync(screen.getByLabelText('Options'), 'requestClose');

  expect(screen.getByText('Copied')).toBeTruthy();
});

it('animates only the outer of two nested modals', async () => {
  await renderWithServices(
    <ModalWindow accessibilityLabel="Outer" onClose={noop}>
      <ModalWindow accessibilityLabel="Inner" onClose={noop} />
    </ModalWindow>,
  );

  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props)).toMatchObject([
    { animationType: 'fade' },
    { animationType: 'none' },
  ]);
});

import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Dialog } from './Dialog';

function TwoDialogs({ isSecondOpen }) {
  return (
    <>
      <Dialog isOpen title="New record" onClose={jest.fn()} />
      <Dialog isOpen={isSecondOpen} title="Upgrade" onClose={jest.fn()} />
    </>
  );
}

it('hides an open dialog before showing a second one', async () => {
  renderScreen(<TwoDialogs isSecondOpen={false} />);

  screen.rerender(<TwoDialogs isSecondOpen />);

  expect(await screen.findByText('Upgrade')).toBeOnTheScreen();
  expect(screen.queryByText('New record')).toBeNull();
});

it('shows the first dialog again when the second closes', async () => {
  renderScreen(<TwoDialogs isSecondOpen />);
  await screen.findByText('Upgrade');

  screen.rerender(<TwoDialogs isSecondOpen={false} />);

  expect(await screen.findByText('New record')).toBeOnTheScreen();
});

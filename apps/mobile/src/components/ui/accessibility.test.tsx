import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Modal from 'react-native-modal';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { ChoiceGroup } from './ChoiceGroup';
import { ConfirmButton } from './ConfirmButton';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { StepHeading } from './StepHeading';
import { TextField } from './TextField';
import { FieldLabelSuffixContext } from './useFieldLabel';

const DIALOG = { title: 'Delete this plan?', message: 'It is lost.', confirmLabel: 'Delete' };

beforeEach(() => jest.clearAllMocks());

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

function listFocusedLabels() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([{ props }]) => props.accessibilityLabel ?? props['aria-label']
  );
}

describe('native props', () => {
  it('marks a loading button as busy and disabled', () => {
    renderScreen(<Button label="Save" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
  });

  it('gives a checkbox its state and hint', () => {
    renderScreen(<CheckboxRow label="Keep" description="Opens offline." isChecked />);

    expect(screen.getByRole('checkbox', { name: 'Keep', checked: true })).toHaveProp(
      'accessibilityHint',
      'Opens offline.'
    );
  });

  it('names a radio button after its option, question and step', () => {
    renderScreen(
      <FieldLabelSuffixContext value="step 3 of 6">
        <ChoiceGroup label="Choking risk" options={[{ value: true, label: 'Yes' }]} value />
      </FieldLabelSuffixContext>
    );

    expect(screen.getByRole('radio', { name: 'Yes, Choking risk, step 3 of 6' })).toBeChecked();
  });

  it('uses the error as the hint of an invalid field', () => {
    renderScreen(<TextField label="Dose" help="As on the label." error="Enter a dose." />);

    expect(screen.getByLabelText('Dose')).toHaveProp('accessibilityHint', 'Enter a dose.');
  });
});

describe('announcements', () => {
  it('announces a field error once while the user types', () => {
    renderScreen(<TextField label="Phone" value="5" error="Enter a phone number." />);

    screen.rerender(<TextField label="Phone" value="55" error="Enter a phone number." />);

    expect(listAnnouncements()).toEqual(['Phone: Enter a phone number.']);
  });

  it('announces an error notice with its title', () => {
    renderScreen(<Notice tone="error" title="Not saved" message="Try again." />);

    expect(listAnnouncements()).toEqual(['Not saved. Try again.']);
  });

  it('does not announce a standing notice', () => {
    renderScreen(<Notice tone="warning" message="Notifications are off." />);

    expect(listAnnouncements()).toEqual([]);
  });

  it('does not announce an error on a covered screen', () => {
    renderScreen(
      <NavigationContext value={{ isFocused: () => false }}>
        <Notice tone="error" message="Try again." />
      </NavigationContext>
    );

    expect(listAnnouncements()).toEqual([]);
  });
});

describe('screen reader focus', () => {
  it('moves to the heading of a step', () => {
    renderScreen(<StepHeading title="Safety" stepNumber={3} stepCount={6} />);

    expect(listFocusedLabels()).toEqual(['Safety, step 3 of 6']);
  });

  it('returns to the control that opened a dialog', async () => {
    renderScreen(<ConfirmButton label="Delete plan" dialog={DIALOG} onConfirm={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Delete plan' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

    await waitFor(() => expect(listFocusedLabels()).toEqual(['Delete plan']));
  });
});

it('shows a dialog without a fade when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  renderScreen(<Dialog isOpen title="New record" onClose={jest.fn()} />);

  await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.animationInTiming).toBe(1));
});
